import { useTranslation } from 'react-i18next';
import { Chip } from '../ui';

const STATUS_STYLES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  paid: { tone: 'success', icon: 'check-circle-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
};

export function WithdrawalStatusChip({ status, style }) {
  const { t } = useTranslation();
  const label = t(`wallet:withdrawal.status.${status}`);
  return <Chip label={label} style={style} {...STATUS_STYLES[status]} />;
}
