import { useTranslation } from 'react-i18next';
import { Chip } from '../ui';

export const STATUS_STYLES = {
  open: { tone: 'warning', icon: 'clock-outline' },
  claimed: { tone: 'info', icon: 'bike' },
  picked_up: { tone: 'violet', icon: 'shopping-outline' },
  completed: { tone: 'success', icon: 'check-circle-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
  disputed: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function StatusChip({ status, style }) {
  const { t } = useTranslation();
  return <Chip label={t(`common:status.${status}`)} style={style} {...STATUS_STYLES[status]} />;
}
