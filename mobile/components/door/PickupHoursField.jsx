import { parsePickupHours } from '@naveta/rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCreateValidator } from '../../hooks/useErrorMessage';
import { formatHour, WEEKDAYS } from '../../hooks/door/usePickupHoursFormatter';
import { ChoiceChips, Column, FieldError, IconButton, Row, SwitchRow, Text } from '../ui';

const DEFAULT_HOURS = { days: [1, 2, 3, 4, 5], fromHour: 9, toHour: 18 };

const parseOptionalHours = (hours) => (hours ? parsePickupHours(hours) : { value: null });

function HourStepper({ name, hour, min, max, onChange }) {
  const { t } = useTranslation();
  return (
    <Row wrap justify="space-between" gap="sm">
      <Text>{t(`door:hours.${name}.label`)}</Text>
      <Row gap="sm">
        <IconButton
          variant="tonal"
          icon="minus"
          label={t(`door:hours.${name}.earlier`)}
          disabled={hour <= min}
          onPress={() => onChange(hour - 1)}
        />
        <Text variant="heading" align="center" aria-live="polite" style={styles.hour}>
          {formatHour(hour)}
        </Text>
        <IconButton
          variant="tonal"
          icon="plus"
          label={t(`door:hours.${name}.later`)}
          disabled={hour >= max}
          onPress={() => onChange(hour + 1)}
        />
      </Row>
    </Row>
  );
}

/** Edits the form value `pickupHours`: null for any time, or `{ days, fromHour, toHour }`. */
export function PickupHoursField({ control }) {
  const { t } = useTranslation();
  const createValidator = useCreateValidator();
  const { field, fieldState } = useController({
    control,
    name: 'pickupHours',
    rules: { validate: createValidator(parseOptionalHours) },
  });
  const hours = field.value;
  const updateHours = (changes) => field.onChange({ ...hours, ...changes });
  const dayOptions = WEEKDAYS.map((day) => ({
    value: day,
    label: t(`door:hours.shortDays.${day}`),
    accessibilityLabel: t(`door:hours.days.${day}`),
  }));

  return (
    <Column>
      <SwitchRow
        padded={false}
        title={t('door:hours.switch')}
        subtitle={hours ? t('door:hours.privacy') : t('door:hours.anyTime')}
        value={Boolean(hours)}
        onChange={(isEnabled) => field.onChange(isEnabled ? DEFAULT_HOURS : null)}
      />
      {hours && (
        <>
          <ChoiceChips
            multiple
            label={t('door:hours.daysLabel')}
            options={dayOptions}
            value={hours.days}
            onChange={(days) => updateHours({ days })}
          />
          <FieldError message={fieldState.error?.message} />
          <HourStepper
            name="from"
            hour={hours.fromHour}
            min={0}
            max={hours.toHour - 1}
            onChange={(fromHour) => updateHours({ fromHour })}
          />
          <HourStepper
            name="to"
            hour={hours.toHour}
            min={hours.fromHour + 1}
            max={24}
            onChange={(toHour) => updateHours({ toHour })}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hour: { minWidth: 60, fontVariant: ['tabular-nums'] },
});
