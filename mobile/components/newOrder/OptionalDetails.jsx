import { parseText, TEXT_FIELDS } from '@naveta/rules';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePickupHoursFormatter } from '../../hooks/door/usePickupHoursFormatter';
import { spacing } from '../../styles';
import { isBlank } from '../../utils/orderFormValues';
import { TextField } from '../common';
import { DoorDetailsFields, PickupHoursField } from '../door';
import { Column, Icon, ListCard, ListRow, Section } from '../ui';
import { SwitchField } from './SwitchField';

const LOAD_FIELDS = ['mostlyGlass', 'stairsWithoutLift', 'bagsOutside'];

const parseNote = (text) => parseText(text, TEXT_FIELDS.note);

/**
 * A row that expands to its fields, and shows their `summary` while collapsed. The fields stay
 * mounted, so that they are validated; an error expands the row.
 */
function DetailGroup({ name, icon, summary, hasError = false, children }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);
  return (
    <>
      <ListRow
        icon={icon}
        tone={summary ? 'success' : 'neutral'}
        title={t(`map:form.details.${name}.title`)}
        subtitle={summary && !isExpanded ? summary : t(`map:form.details.${name}.hint`)}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      <Column style={isExpanded ? styles.fields : styles.collapsed}>{children}</Column>
    </>
  );
}

export function OptionalDetails({ control }) {
  const { t } = useTranslation();
  const formatPickupHours = usePickupHoursFormatter();
  const { errors } = useFormState({ control });
  const [note, doorDetails, pickupHours] = useWatch({
    control,
    name: ['note', 'doorDetails', 'pickupHours'],
  });
  const loadValues = useWatch({ control, name: LOAD_FIELDS });
  const loadSummary = LOAD_FIELDS.filter((_name, index) => loadValues[index])
    .map((name) => t(`map:form.load.${name}.title`))
    .join(' · ');

  return (
    <Section title={t('map:form.optional')}>
      <ListCard>
        <DetailGroup
          name="note"
          icon="note-text-outline"
          summary={note.trim()}
          hasError={'note' in errors}
        >
          <TextField
            multiline
            hideLabel
            control={control}
            name="note"
            parse={parseNote}
            label={t('map:form.details.note.title')}
            placeholder={t('map:form.notePlaceholder')}
            hint={t('map:form.noteLimit', { maxLength: TEXT_FIELDS.note.maxLength })}
          />
        </DetailGroup>
        <DetailGroup
          name="door"
          icon="door"
          summary={!isBlank(doorDetails) && t('map:form.doorFilled')}
          hasError={'doorDetails' in errors}
        >
          <DoorDetailsFields control={control} />
        </DetailGroup>
        <DetailGroup
          name="hours"
          icon="clock-outline"
          summary={pickupHours?.days.length > 0 && formatPickupHours(pickupHours)}
          hasError={'pickupHours' in errors}
        >
          <PickupHoursField control={control} />
        </DetailGroup>
        <DetailGroup name="load" icon="shopping-outline" summary={loadSummary}>
          {LOAD_FIELDS.map((name) => (
            <SwitchField
              key={name}
              control={control}
              name={name}
              title={t(`map:form.load.${name}.title`)}
              subtitle={t(`map:form.load.${name}.hint`)}
            />
          ))}
        </DetailGroup>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  collapsed: { display: 'none' },
});
