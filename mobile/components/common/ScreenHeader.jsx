import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCount } from '../../hooks/notifications/useNotificationFeed';
import { MIN_TOUCH_SIZE, spacing } from '../../styles';
import { Column, IconButton, Row, Text } from '../ui';
import { HEADER_OVERLAP, HeaderGradient } from './HeaderGradient';
import { Logo } from './Logo';
import { OfflineBanner } from './OfflineBanner';

const MAX_TITLE_SCALE = 1.4;

function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      variant="onHeader"
      icon="bell-outline"
      label={count > 0 ? t('common:bell.unread', { count }) : t('common:bell.label')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

/** The fixed gradient bar. A tab shows the logo and the bell; other screens show a back button. */
export function ScreenHeader({ title, subtitle, isTab, onBack, trailing, updatedAt, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <HeaderGradient style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <Row gap="sm">
        <Row style={styles.side}>
          {isTab && <Logo onHeader size={38} />}
          {onBack && (
            <IconButton
              variant="onHeader"
              icon="arrow-left"
              label={t('common:actions.back')}
              onPress={onBack}
            />
          )}
        </Row>
        <Column flex gap="none">
          <Text
            role="heading"
            variant="title"
            color="onHeader"
            align="center"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="onHeaderSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_TITLE_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </Column>
        <Row gap="sm" justify="flex-end" style={styles.side}>
          {trailing}
          {isTab && <NotificationBell />}
        </Row>
      </Row>
      <OfflineBanner updatedAt={updatedAt} />
      {children}
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 2,
    gap: spacing.md,
    marginBottom: -HEADER_OVERLAP,
    paddingHorizontal: spacing.lg,
    paddingBottom: 14,
    borderBottomLeftRadius: HEADER_OVERLAP,
    borderBottomRightRadius: HEADER_OVERLAP,
  },
  side: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
