import { calculateAvailable, calculateCoveringDeposit, formatAmount } from '@naveta/rules';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { QueryView, Screen } from '../components/common';
import { EmptyState } from '../components/ui';
import { DepositFields, parseDepositAmount } from '../components/wallet/DepositFields';
import { DepositFooter } from '../components/wallet/DepositFooter';
import { DepositProgress, getDepositStep } from '../components/wallet/DepositProgress';
import { PendingDepositCard } from '../components/wallet/PendingDepositCard';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useShowToast } from '../context/ToastContext';
import { useDeposit } from '../hooks/wallet/useDeposit';
import { useMyOrders } from '../hooks/orders/useMyOrders';
import { usePublicSettings } from '../hooks/usePublicSettings';
import { useWalletActivity } from '../hooks/wallet/useWalletActivity';

const DEFAULT_AMOUNT_BANI = 50_00;

/** Shown above the form, so that a user who left a payment unfinished does not make it again. */
function PendingDeposits() {
  // The poll refetches the wallet when a deposit ends.
  useMyOrders();
  const deposits = useWalletActivity().data?.pages[0].pendingDeposits ?? [];
  return deposits.map((deposit) => <PendingDepositCard key={deposit.id} deposit={deposit} />);
}

export default function DepositScreen({ navigation, route }) {
  const { orderId, neededBani = 0 } = route.params ?? {};
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { user } = useSession();
  const { deviceWallet } = useServices();
  const showToast = useShowToast();
  const settingsQuery = usePublicSettings();
  const payment = useDeposit();
  const initialBani = neededBani > 0 ? calculateCoveringDeposit(neededBani) : DEFAULT_AMOUNT_BANI;
  const form = useForm({
    mode: 'onTouched',
    defaultValues: { amount: formatAmount(initialBani, language) },
  });

  // Another collector can take the order meanwhile, so no result screen delays the way back.
  const creditedBani = payment.deposit?.status === 'done' ? payment.deposit.netBani : null;
  useEffect(() => {
    if (!orderId || creditedBani === null) return;
    showToast({ tone: 'success', message: t('wallet:deposit.credited', { creditedBani }) });
    navigation.popTo('Order', { orderId });
  }, [creditedBani, navigation, orderId, showToast, t]);

  if (getDepositStep(payment)) return <DepositProgress payment={payment} />;

  const paymentSettings = settingsQuery.data?.payments;
  const merchant = paymentSettings?.wallets[deviceWallet.kind];
  const submitAmount = form.handleSubmit(({ amount }) => {
    Keyboard.dismiss();
    payment.startPayment(parseDepositAmount(amount).value, paymentSettings);
  });

  return (
    <Screen
      title={t('wallet:deposit.title')}
      subtitle={t('wallet:deposit.available', { availableBani: calculateAvailable(user) })}
      footer={
        merchant && <DepositFooter payment={payment} merchant={merchant} onPay={submitAmount} />
      }
    >
      <PendingDeposits />
      <QueryView
        query={settingsQuery}
        isEmpty={() => !merchant}
        empty={
          <EmptyState
            icon="credit-card-off-outline"
            tone="warning"
            title={t('wallet:deposit.unavailable.title')}
            message={t('wallet:deposit.unavailable.message')}
          />
        }
      >
        {() => <DepositFields form={form} neededBani={neededBani} />}
      </QueryView>
    </Screen>
  );
}
