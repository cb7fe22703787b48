import {
  calculateAvailable,
  calculateMaxWithdrawal,
  formatIban,
  WITHDRAWAL_FEE_BANI,
  WITHDRAWAL_RANGE,
} from '@naveta/rules';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DiscardGuard, OnlineButton, Screen } from '../components/common';
import { Button, Card, EmptyState, Notice } from '../components/ui';
import { buildWithdrawalRequest, WithdrawalFields } from '../components/wallet/WithdrawalFields';
import { WithdrawalGoal } from '../components/wallet/WithdrawalGoal';
import { WithdrawalReceipt } from '../components/wallet/WithdrawalReceipt';
import { WithdrawalReviewSheet } from '../components/wallet/WithdrawalReviewSheet';
import { useSession } from '../context/SessionContext';
import { useMyOrders } from '../hooks/orders/useMyOrders';
import { useCreateWithdrawal } from '../hooks/wallet/useWalletActivity';

function BelowMinimum({ user }) {
  const { t } = useTranslation();
  const { minBani } = WITHDRAWAL_RANGE;
  const { reservedBani } = user;
  return (
    <>
      <EmptyState
        icon="piggy-bank-outline"
        title={t('wallet:goal.title')}
        message={t('wallet:goal.message', { minBani, feeBani: WITHDRAWAL_FEE_BANI })}
      />
      <WithdrawalGoal availableBani={calculateAvailable(user)} />
      {reservedBani > 0 && (
        <Notice tone="info" message={t('wallet:goal.reserved', { reservedBani })} />
      )}
    </>
  );
}

export default function WithdrawScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  // The poll keeps the user's balance current.
  useMyOrders();
  const creation = useCreateWithdrawal();
  const [request, setRequest] = useState(null);
  const form = useForm({
    mode: 'onTouched',
    defaultValues: {
      amount: '',
      iban: formatIban(user.iban ?? ''),
      holderName: user.holderName ?? user.displayName,
    },
  });
  const { dirtyFields } = form.formState;

  if (creation.isSuccess) {
    return (
      <Screen
        key="receipt"
        title={t('wallet:withdraw.requestedTitle')}
        footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}
      >
        <Card>
          <WithdrawalReceipt withdrawal={creation.data} />
        </Card>
      </Screen>
    );
  }

  const availableBani = calculateAvailable(user);
  const canWithdraw = calculateMaxWithdrawal(availableBani) > 0;
  const openReview = form.handleSubmit((values) => {
    Keyboard.dismiss();
    setRequest(buildWithdrawalRequest(values));
  });

  return (
    <Screen
      title={t('wallet:withdraw.title')}
      footer={
        canWithdraw && <OnlineButton label={t('common:actions.continue')} onPress={openReview} />
      }
    >
      {canWithdraw ? (
        <WithdrawalFields form={form} availableBani={availableBani} onSubmit={openReview} />
      ) : (
        <BelowMinimum user={user} />
      )}
      {request && (
        <WithdrawalReviewSheet
          request={request}
          mutation={creation}
          onClose={() => setRequest(null)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={Boolean(dirtyFields.iban || dirtyFields.holderName)} />
    </Screen>
  );
}
