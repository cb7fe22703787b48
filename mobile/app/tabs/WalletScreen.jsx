import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/common';
import { BottomSheet, EmptyState } from '../../components/ui';
import { BalanceCard } from '../../components/wallet/BalanceCard';
import { DayHeading } from '../../components/wallet/DayHeading';
import { EventCard } from '../../components/wallet/EventCard';
import { WalletSummary } from '../../components/wallet/WalletSummary';
import { WithdrawalReceipt } from '../../components/wallet/WithdrawalReceipt';
import { useSession } from '../../context/SessionContext';
import { useMyOrders } from '../../hooks/orders/useMyOrders';
import { useWalletActivity } from '../../hooks/wallet/useWalletActivity';

const getActivity = (wallet) => wallet.activity;
const getItemType = (item) => item.kind ?? item.type;

export default function WalletScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  // The poll refetches the wallet whenever the user's revision changes.
  useMyOrders();
  const walletQuery = useWalletActivity();
  const wallet = walletQuery.data?.pages[0];
  const [withdrawalId, setWithdrawalId] = useState(null);
  const withdrawal = wallet?.withdrawals.find(({ id }) => id === withdrawalId);

  const renderItem = useCallback(({ item }) => {
    if (item.type === 'day') return <DayHeading date={item.date} />;
    return <EventCard event={item} onOpenWithdrawal={setWithdrawalId} />;
  }, []);

  return (
    <Screen title={t('common:tabs.Wallet')} query={walletQuery} scroll={false}>
      <PagedList
        query={walletQuery}
        getItems={getActivity}
        getItemType={getItemType}
        renderItem={renderItem}
        headerContent={<BalanceCard funds={wallet ?? user} />}
        header={wallet && <WalletSummary wallet={wallet} />}
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t('wallet:empty.title')}
            message={t(`wallet:empty.message.${user.activeRole}`)}
          />
        }
      />
      {withdrawal && (
        <BottomSheet
          visible
          title={t('wallet:events.withdrawal')}
          onClose={() => setWithdrawalId(null)}
        >
          <WithdrawalReceipt withdrawal={withdrawal} />
        </BottomSheet>
      )}
    </Screen>
  );
}
