import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { Card, Column, Icon, IconTile, Row, Text } from '../ui';

export const MILESTONE_ICONS = {
  bag: 'shopping-outline',
  crate: 'package-variant',
  cart: 'cart-outline',
  car: 'car-hatchback',
  van: 'van-utility',
  truck: 'truck-outline',
};

const MIN_CELL_WIDTH = 80;

function Milestone({ name, bottles, isReached }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const title = t(`progress:milestones.names.${name}`);
  const labelKey = isReached ? 'progress:milestones.reached' : 'progress:milestones.notReached';
  return (
    <Column
      accessible
      role="img"
      aria-label={t(labelKey, { name: title, bottles })}
      gap="none"
      style={[styles.cell, { minWidth: MIN_CELL_WIDTH * fontScale }]}
    >
      <View style={[styles.ring, isReached && styles.reachedRing]}>
        <IconTile
          round
          icon={MILESTONE_ICONS[name]}
          size={52}
          tone={isReached ? 'success' : 'neutral'}
        />
        {isReached && (
          <View style={styles.check}>
            <Icon name="check-bold" size={12} color="onAccent" />
          </View>
        )}
      </View>
      <Text variant="label" color={isReached ? 'text' : 'textSecondary'} align="center">
        {title}
      </Text>
      <Text variant="small" color="textSecondary">
        {formatNumber(bottles)}
      </Text>
    </Column>
  );
}

export function MilestoneGrid({ milestones }) {
  const styles = useStyles();
  return (
    <Card>
      <Row wrap gap="none" align="flex-start" style={styles.grid}>
        {milestones.map((milestone) => (
          <Milestone key={milestone.name} {...milestone} />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  grid: { rowGap: spacing.lg },
  cell: { flexBasis: '33%', flexGrow: 1, alignItems: 'center' },
  ring: {
    marginBottom: spacing.xs,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
    opacity: 0.55,
  },
  reachedRing: { borderColor: colors.brand, opacity: 1 },
  check: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
