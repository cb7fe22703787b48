import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, Notice } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';

function useFailureMessage({ deposit, hasSheetFailed, refusal }, walletName) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (refusal) return getErrorMessage(refusal);
  if (hasSheetFailed) return t('wallet:deposit.sheetFailed', { walletName });
  if (deposit?.status === 'failed') return t(`wallet:deposit.failures.${deposit.failureReason}`);
  return null;
}

/** The wallet's own button, under the reason why the last `payment` (of useDeposit) failed. */
export function DepositFooter({ payment, merchant, onPay }) {
  const { t } = useTranslation();
  const { PayButton, name: walletName } = useServices().deviceWallet;
  const isOnline = useIsOnline();
  const failureMessage = useFailureMessage(payment, walletName);
  useAnnouncement(failureMessage);
  const label = t('wallet:deposit.pay', { walletName });
  return (
    <>
      {failureMessage !== null && <Notice role="alert" tone="danger" message={failureMessage} />}
      {/* A wallet's button must not be dimmed, so a plain one takes its position while offline. */}
      {isOnline ? (
        <PayButton label={label} merchant={merchant} onPress={onPay} />
      ) : (
        <Button label={label} disabledReason={t('wallet:offline')} />
      )}
    </>
  );
}
