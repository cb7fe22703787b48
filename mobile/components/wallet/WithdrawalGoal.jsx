import { countBottlesUntilWithdrawal, MIN_WITHDRAWABLE_BALANCE_BANI } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { Card, ProgressBar, Text } from '../ui';

/** How far `availableBani` is from the smallest withdrawal. */
export function WithdrawalGoal({ availableBani }) {
  const { t } = useTranslation();
  const { activeRole } = useSession().user;
  const goalBani = MIN_WITHDRAWABLE_BALANCE_BANI;
  const progressText = t('wallet:goal.progress', { availableBani, goalBani });
  const title = t(`wallet:goal.remaining.${activeRole}`, {
    bottleCount: countBottlesUntilWithdrawal(availableBani),
    missingBani: goalBani - availableBani,
  });
  return (
    <Card title={title}>
      <ProgressBar fraction={availableBani / goalBani} label={progressText} />
      <Text variant="caption" color="textSecondary">
        {progressText}
      </Text>
    </Card>
  );
}
