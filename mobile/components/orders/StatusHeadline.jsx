import { canTransition } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';
import { ClaimExpiry } from './RelativeTime';
import { StepTracker } from './StepTracker';

/** Says, on the header's gradient, where `order` stands and what happens at its deadline. */
export function StatusHeadline({ order }) {
  const { t } = useTranslation();
  const { role, status, declaredCount, deadlineAt } = order;
  const title = t(`orders:headline.${role}.${status}.title`);
  useAnnouncement(title);
  return (
    <>
      {status !== 'cancelled' && <StepTracker status={status} />}
      <Column accessible gap="xs">
        <Text variant="heading" color="onHeader" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant="caption" color="onHeaderSecondary" maxFontSizeMultiplier={1.5}>
          {t(`orders:headline.${role}.${status}.message`, { declaredCount, deadlineAt })}
        </Text>
        {canTransition(order, 'pickup') && (
          <ClaimExpiry order={order} color="onHeaderSecondary" maxFontSizeMultiplier={1.5} />
        )}
      </Column>
    </>
  );
}
