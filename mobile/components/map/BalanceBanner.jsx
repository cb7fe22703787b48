import { calculateAvailable, calculateCost } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { createStyleHook, MIN_TOUCH_SIZE } from '../../styles';
import { Column, Icon, Text, Touchable } from '../ui';
import { MAX_CONTROL_FONT_SCALE } from './MapPill';

/** Shows the available funds, warns if they cannot cover the largest of `orders`, and opens Deposit. */
export function BalanceBanner({ orders }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const availableBani = calculateAvailable(useSession().user);
  const largestCount = orders.reduce((max, order) => Math.max(max, order.declaredCount), 0);
  const neededBani = calculateCost(largestCount) - availableBani;
  const isShort = neededBani > 0;
  const tone = isShort ? 'warning' : undefined;

  return (
    <Touchable
      testID="balance-banner"
      accessibilityHint={t('map:balance.hint')}
      onPress={() => navigation.navigate('Deposit', isShort ? { neededBani } : undefined)}
      style={[styles.banner, isShort && styles.short]}
    >
      {isShort && <Icon name="alert-outline" size={20} tone="warning" />}
      <Column gap="none" style={styles.labels}>
        <Text variant="label" tone={tone} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {t('map:balance.available', { availableBani })}
        </Text>
        {isShort && (
          <Text variant="small" tone={tone} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {t('map:balance.short', { largestCount })}
          </Text>
        )}
      </Column>
      {!isShort && <Icon name="plus-circle" size={22} color="primary" />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, tones, shadows, spacing }) => ({
  banner: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: 6,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.card,
    boxShadow: shadows.medium,
  },
  short: { paddingLeft: spacing.md, backgroundColor: tones.warning.background },
  labels: { flexGrow: 1, flexShrink: 1 },
}));
