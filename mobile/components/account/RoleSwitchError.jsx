import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { ConfirmDialog, ErrorNotice } from '../common';

/** Explains why the role switch in `mutation` failed. A blocked switch links to its order. */
export function RoleSwitchError({ mutation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { error } = mutation;
  if (error?.code !== 'role_switch_blocked') return <ErrorNotice error={error} />;

  function openOrder() {
    mutation.reset();
    navigation.navigate('Order', { orderId: error.details.orderId });
  }

  return (
    <ConfirmDialog
      visible
      icon="timer-sand"
      title={t('account:roles.blockedTitle')}
      message={getErrorMessage(error)}
      confirmLabel={t('account:roles.openOrder')}
      cancelLabel={t('common:actions.close')}
      onConfirm={openOrder}
      onCancel={mutation.reset}
    />
  );
}
