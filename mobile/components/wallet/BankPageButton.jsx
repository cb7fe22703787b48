import { useTranslation } from 'react-i18next';
import { useOpenBankPage } from '../../hooks/wallet/useOpenBankPage';
import { OnlineButton } from '../common';

/** Opens the 3-D Secure page of a pending `deposit`. */
export function BankPageButton({ deposit, ...buttonProps }) {
  const { t } = useTranslation();
  const openBankPage = useOpenBankPage();
  return (
    <OnlineButton
      icon="open-in-new"
      label={t('wallet:deposit.openBankPage')}
      onPress={() => openBankPage(deposit)}
      {...buttonProps}
    />
  );
}
