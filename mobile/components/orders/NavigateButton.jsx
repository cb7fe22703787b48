import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../context/ToastContext';
import { openDirections } from '../../services/device/directions';
import { Button } from '../ui';

/** Opens the maps app on the address of `order`. It works offline. Other props go to Button. */
export function NavigateButton({ order, ...buttonProps }) {
  const { t } = useTranslation();
  const showToast = useShowToast();

  function handlePress() {
    openDirections(order).catch(() =>
      showToast({ tone: 'danger', message: t('orders:navigate.failed') }),
    );
  }

  return (
    <Button
      variant="secondary"
      icon="navigation-variant-outline"
      label={t('orders:navigate.label')}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
