import { WITHDRAWAL_FEE_BANI } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, OnlineButton } from '../common';
import { BottomSheet, Text } from '../ui';
import { BankAccount, WithdrawalTotals } from './WithdrawalDetails';

/** Shows `request`, the variables of `mutation`, for confirmation before it is sent. */
export function WithdrawalReviewSheet({ request, mutation, onClose }) {
  const { t } = useTranslation();

  function closeUnlessSending() {
    if (mutation.isPending) return;
    mutation.reset();
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={t('wallet:withdraw.reviewTitle')}
      onClose={closeUnlessSending}
      footer={
        <OnlineButton
          label={t('wallet:withdraw.confirm')}
          loading={mutation.isPending}
          onPress={() => mutation.mutate(request)}
        />
      }
    >
      <ErrorNotice error={mutation.error} />
      <BankAccount iban={request.iban} holderName={request.holderName} />
      <WithdrawalTotals amountBani={request.amountBani} feeBani={WITHDRAWAL_FEE_BANI} />
      <Text variant="caption" color="textSecondary">
        {t('wallet:withdraw.reviewHint')}
      </Text>
    </BottomSheet>
  );
}
