import { calculateReward, DAY_MS } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { Celebration } from '../common';
import { CounterpartyCard, RatingCard } from '../door';
import { Button, Card } from '../ui';
import { ActionBar } from './ActionBar';
import { OrderLayout } from './OrderLayout';
import { ReceiptCard } from './ReceiptCard';

/** A completed or cancelled order in either role, with its receipt. */
export function EndedOrder({ order, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSignedMoney } = useFormatters();
  const { user } = useSession();
  const now = useNow();
  const isRecycler = order.role === 'recycler';
  const isRecentlyPaid =
    isRecycler && order.status === 'completed' && now - Date.parse(order.endedAt) < DAY_MS;

  const canPostAgain = isRecycler && user.activeRole === 'recycler';

  const footer = (
    <ActionBar>
      {canPostAgain && (
        <Button
          variant="secondary"
          label={t('orders:postAgain')}
          onPress={() => navigation.navigate('NewOrder', { repeatOrderId: order.id })}
        />
      )}
      <Button label={t('common:actions.done')} onPress={navigation.goBack} />
    </ActionBar>
  );

  return (
    <OrderLayout order={order} query={query} footer={footer} hasHeadline={!isRecentlyPaid}>
      {isRecentlyPaid && (
        <Card>
          <Celebration
            title={t('orders:paid.title')}
            value={formatSignedMoney(calculateReward(order.finalCount))}
            message={t('orders:paid.message')}
          />
        </Card>
      )}
      <RatingCard order={order} />
      <ReceiptCard order={order} />
      <CounterpartyCard order={order} />
    </OrderLayout>
  );
}
