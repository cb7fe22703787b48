import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { createStyleHook } from '../../styles';
import { Icon, Row, Text } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';

function BannerContent({ updatedAt }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormatters();
  const now = useNow();
  useAnnouncement(t('common:offline.banner'));
  return (
    <Row accessible wrap gap="none" justify="center" testID="offline-banner" style={styles.banner}>
      <Icon name="wifi-off" size={16} tone="warning" />
      <Text variant="label" tone="warning" maxFontSizeMultiplier={1.4}>
        {t('common:offline.banner')}
      </Text>
      <Text variant="small" tone="warning" maxFontSizeMultiplier={1.4}>
        {updatedAt
          ? t('common:offline.updated', { age: formatRelativeTime(updatedAt, now) })
          : t('common:offline.reconnecting')}
      </Text>
    </Row>
  );
}

/** Shown on the focused screen while offline. `updatedAt` is when its data was fetched. */
export function OfflineBanner({ updatedAt }) {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return !isOnline && isFocused ? <BannerContent updatedAt={updatedAt} /> : null;
}

const useStyles = createStyleHook(({ tones, radii, spacing }) => ({
  banner: {
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.md,
    backgroundColor: tones.warning.background,
  },
}));
