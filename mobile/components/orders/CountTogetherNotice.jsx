import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';

export function CountTogetherNotice({ order }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="account-multiple-check-outline"
      title={t('orders:countTogether.title')}
      message={t(`orders:countTogether.advice.${order.role}`)}
    />
  );
}
