import { useTranslation } from 'react-i18next';
import { Column, Text } from '../ui';
import { StepTracker } from './StepTracker';

/** Says, on the header's gradient, where a live `order` stands and what happens at its deadline. */
export function StatusHeadline({ order: { role, status, deadlineAt } }) {
  const { t } = useTranslation();
  return (
    <>
      <StepTracker status={status} />
      <Column accessible gap="xs" aria-live="polite">
        <Text variant="heading" color="onHeader" maxFontSizeMultiplier={1.5}>
          {t(`orders:headline.${role}.${status}.title`)}
        </Text>
        <Text variant="caption" color="onHeaderSecondary" maxFontSizeMultiplier={1.5}>
          {t(`orders:headline.${role}.${status}.message`, { deadlineAt })}
        </Text>
      </Column>
    </>
  );
}
