import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Card, Notice } from '../ui';

/** Lists what a deletion is waiting for, each with a link to the screen that resolves it. */
export function DeletionBlockers({ blockers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();

  function getAction({ code, details }) {
    if (code === 'deletion_blocked_by_orders') {
      return {
        label: t('account:roles.openOrder'),
        onPress: () => navigation.navigate('Order', { orderId: details.orderId }),
      };
    }
    if (code === 'deletion_blocked_by_balance') {
      return {
        label: t('account:deletion.withdraw'),
        onPress: () => navigation.navigate('Withdraw'),
      };
    }
    return {
      label: t('account:deletion.openWallet'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Wallet' }),
    };
  }

  return (
    <Card title={t('account:deletion.blockersTitle')}>
      {blockers.map((blocker) => (
        <Notice
          key={blocker.code}
          tone="warning"
          message={getErrorMessage(blocker)}
          action={getAction(blocker)}
        />
      ))}
    </Card>
  );
}
