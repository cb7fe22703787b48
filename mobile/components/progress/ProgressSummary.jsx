import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { Column, Icon, ProgressBar, Row, Text } from '../ui';
import { MILESTONE_ICONS } from './MilestoneGrid';

function NextMilestone({ bottles, milestone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`progress:milestones.names.${milestone.name}`);
  const label = t('progress:milestones.next', { name, count: milestone.bottles - bottles });
  return (
    <Row style={styles.milestone}>
      <Column flex gap="sm">
        <Text variant="label" color="onHeader">
          {label}
        </Text>
        <ProgressBar onHeader fraction={bottles / milestone.bottles} label={name} />
      </Column>
      <Icon name={MILESTONE_ICONS[milestone.name]} size={32} color="accent" />
    </Row>
  );
}

/** The role's bottle total and the bar to its next milestone, for the header's gradient. */
export function ProgressSummary({ role, bottles, milestones }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const nextMilestone = milestones.find(({ isReached }) => !isReached);
  return (
    <>
      <Column accessible gap="none" align="center" testID="progress-total">
        <Text variant="display" color="onHeader" style={styles.total}>
          {formatNumber(bottles)}
        </Text>
        <Text color="onHeaderSecondary" align="center">
          {t(`progress:total.${role}`, { count: bottles })}
        </Text>
      </Column>
      {nextMilestone && <NextMilestone bottles={bottles} milestone={nextMilestone} />}
    </>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  total: { fontSize: 44, lineHeight: 50 },
  milestone: {
    gap: spacing.lg,
    padding: 14,
    borderRadius: radii.lg,
    backgroundColor: colors.headerTile,
  },
}));
