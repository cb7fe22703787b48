import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClaimRefusal } from '../../hooks/orders/useClaimRefusal';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../ui';
import { ActionBar } from './ActionBar';

/** Leads to the screen on which the user can remove the cause of `refusal`. */
function RemedyButton({ order, refusal: { code, details } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const handlers = {
    insufficient_funds: () =>
      navigation.navigate('Deposit', {
        orderId: order.id,
        neededBani: details.neededBani - details.availableBani,
      }),
    collector_role_required: () => navigation.navigate('RolePicker'),
    claim_limit: () => navigation.popTo('Tabs', { screen: 'Run' }),
  };
  return <Button label={t(`orders:preview.remedies.${code}`)} onPress={handlers[code]} />;
}

/** The Claim button of `order`. While it is disabled, the reason and its remedy are beside it. */
export function ClaimFooter({ order, claim }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const refusal = useClaimRefusal(order);
  const refusalMessage = refusal && getErrorMessage(refusal);
  return (
    <ActionBar
      error={refusal ? null : claim.error}
      message={isOnline ? refusalMessage : t('orders:preview.offline')}
    >
      <Button
        label={t('orders:preview.claim')}
        disabled={!isOnline || Boolean(refusal)}
        loading={claim.isPending}
        onPress={() => claim.mutate({ orderId: order.id, version: order.version })}
      />
      {isOnline && refusal && <RemedyButton order={order} refusal={refusal} />}
    </ActionBar>
  );
}
