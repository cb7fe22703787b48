import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, spacing } from '../../styles';
import { getTabBarClearance } from '../navigation/tabBarLayout';
import { FadeIn, Icon, LeadingTile, Text, Touchable } from '../ui';
import { TONE_ICONS } from '../ui/Notice';
import { useAnnouncement } from '../ui/useAnnouncement';

const BASE_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 50;
/** A toast with `onPress` is a preview of the screen that it opens. */
const PREVIEW_LINE_COUNT = 2;

export function Toast({ toast, onDismiss }) {
  const { message, tone = 'success', icon = TONE_ICONS[tone], onPress } = toast;
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  useAnnouncement(message);

  useEffect(() => {
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  function handlePress() {
    onDismiss();
    onPress?.();
  }

  return (
    <FadeIn style={[styles.position, { bottom: getTabBarClearance(safeArea) + spacing.sm }]}>
      <Touchable
        role="alert"
        testID="toast"
        aria-label={message}
        onPress={handlePress}
        style={styles.toast}
      >
        <LeadingTile round icon={icon} tone={tone} size={32} />
        <Text flex variant="label" color="onToast" numberOfLines={onPress && PREVIEW_LINE_COUNT}>
          {message}
        </Text>
        {onPress && <Icon name="chevron-right" color="onToast" />}
      </Touchable>
    </FadeIn>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  position: { position: 'absolute', right: spacing.lg, left: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: 16,
    backgroundColor: colors.toast,
    boxShadow: shadows.large,
  },
}));
