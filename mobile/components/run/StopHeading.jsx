import { calculateProfit } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { Column, Row, Text } from '../ui';

/** A stop's number, count and profit, with its address or, before a claim, its area. */
export function StopHeading({ number, order }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatBottles } = useFormatters();
  return (
    <Row accessible align="flex-start">
      <View style={styles.disc}>
        <Text variant="heading" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
      </View>
      <Column flex gap="none">
        <Row wrap gap="none" justify="space-between" style={styles.figures}>
          <Text variant="heading">{formatBottles(order.declaredCount)}</Text>
          <Text variant="bodyStrong" color="primary">
            {t('door:run.stopProfit', { profitBani: calculateProfit(order.declaredCount) })}
          </Text>
        </Row>
        <Text>{order.addressText ?? order.areaText}</Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  figures: { columnGap: spacing.sm },
}));
