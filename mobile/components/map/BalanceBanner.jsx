import { calculateAvailable, calculateCost } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { createStyleHook, MIN_TOUCH_SIZE } from '../../styles';
import { Column, Icon, Text, Touchable } from '../ui';

const MAX_FONT_SCALE = 1.4;

/** Shows the available funds, warns if they cannot cover the largest of `orders`, and opens Deposit. */
export function BalanceBanner({ orders }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const availableBani = calculateAvailable(useSession().user);
  const costBani = calculateCost(
    orders.reduce((max, order) => Math.max(max, order.declaredCount), 0),
  );
  const neededBani = costBani - availableBani;
  const isShort = neededBani > 0;
  const tone = isShort ? 'warning' : undefined;

  return (
    <Touchable
      testID="balance-banner"
      accessibilityHint={t('map:balance.hint')}
      onPress={() => navigation.navigate('Deposit', isShort ? { neededBani } : undefined)}
      style={[styles.banner, isShort && styles.short]}
    >
      <Icon
        name={isShort ? 'alert-outline' : 'wallet-outline'}
        size={20}
        color="primary"
        tone={tone}
      />
      <Column gap="none" style={styles.labels}>
        <Text variant="label" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('map:balance.available', { availableBani })}
        </Text>
        {isShort && (
          <Text variant="small" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('map:balance.short', { costBani })}
          </Text>
        )}
      </Column>
      <Icon name="plus-circle" size={22} color="primary" tone={tone} />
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
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.card,
    boxShadow: shadows.medium,
  },
  short: { backgroundColor: tones.warning.background },
  labels: { flexGrow: 1, flexShrink: 1 },
}));
