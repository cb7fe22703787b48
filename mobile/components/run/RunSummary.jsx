import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { Column, InlineIcon, Row, Text } from '../ui';

/** A run's totals, drawn for the header's gradient. */
export function RunSummary({ plan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatBottles, formatDistance, formatMoney } = useFormatters();
  const figures = [
    { icon: 'map-marker-outline', text: t('door:run.stops', { count: plan.stops.length }) },
    { icon: 'bottle-soda-classic-outline', text: formatBottles(plan.bottleCount) },
    plan.origin && { icon: 'map-marker-distance', text: formatDistance(plan.distanceKm) },
  ].filter(Boolean);

  return (
    <Column>
      <Column accessible gap="none" align="center">
        <Text variant="caption" color="onHeaderSecondary" align="center">
          {t('door:run.expectedProfit')}
        </Text>
        <Text variant="display" color="onHeader" align="center">
          {formatMoney(plan.profitBani)}
        </Text>
      </Column>
      <Row wrap style={styles.figures}>
        {figures.map(({ icon, text }) => (
          <Row key={icon} gap="xs">
            <InlineIcon name={icon} size={18} color="onHeaderSecondary" />
            <Text variant="label" color="onHeader">
              {text}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  figures: {
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.headerTile,
  },
}));
