import {
  calculateReward,
  DECLARED_COUNT_RANGE,
  parseBottleCount,
  RECYCLER_RATE_BANI,
} from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateValidator } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { stepBottleCount } from '../../utils/orderFormValues';
import { Button, Card, Column, Row, Stepper, Text } from '../ui';

function RewardRow({ count }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  return (
    <Row accessible wrap aria-live="polite" gap="xs" justify="space-between" style={styles.reward}>
      <Column gap="none" style={styles.rewardLabels}>
        <Text variant="label" tone="success">
          {t('map:form.count.reward')}
        </Text>
        <Text variant="small" tone="success">
          {t('map:form.count.rate', { rateBani: RECYCLER_RATE_BANI })}
        </Text>
      </Column>
      <Text variant="heading" tone="success">
        {formatMoney(calculateReward(count))}
      </Text>
    </Row>
  );
}

/** The bottle count with its stepper and the live reward. */
export function CountCard({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const createValidator = useCreateValidator();
  const { field, fieldState } = useController({
    control,
    name: 'declaredCount',
    rules: { validate: createValidator(parseBottleCount) },
  });
  const count = parseBottleCount(field.value).value;
  const stepCount = (direction) => field.onChange(String(stepBottleCount(field.value, direction)));

  return (
    <Card>
      <Stepper
        ref={field.ref}
        label={t('map:form.count.label')}
        placeholder={`${DECLARED_COUNT_RANGE.min}–${DECLARED_COUNT_RANGE.max}`}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        decrease={{
          label: t('map:form.count.decrease'),
          disabled: count === DECLARED_COUNT_RANGE.min,
          onPress: () => stepCount(-1),
        }}
        increase={{
          label: t('map:form.count.increase'),
          disabled: count === DECLARED_COUNT_RANGE.max,
          onPress: () => stepCount(1),
        }}
      />
      <RewardRow count={count ?? 0} />
      <Button
        compact
        variant="text"
        icon="help-circle-outline"
        label={t('map:form.count.help')}
        onPress={() => navigation.navigate('Help', { topic: 'bottles' })}
        style={styles.help}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ tones, radii, spacing }) => ({
  reward: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    backgroundColor: tones.success.background,
  },
  rewardLabels: { flexShrink: 1 },
  help: { marginTop: -spacing.sm, marginBottom: -spacing.md },
}));
