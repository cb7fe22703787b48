import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { usePublicSettings } from '../usePublicSettings';

/** Returns `openBankPage(deposit)`, which shows its 3-D Secure page in the system browser. */
export function useOpenBankPage() {
  const { t } = useTranslation();
  const { deviceWallet } = useServices();
  const showToast = useShowToast();
  const returnUrl = usePublicSettings().data?.payments?.returnUrl;
  return (deposit) =>
    deviceWallet
      .openBankPage(deposit.actionUrl, returnUrl)
      .catch(() => showToast({ tone: 'danger', message: t('wallet:deposit.browserFailed') }));
}
