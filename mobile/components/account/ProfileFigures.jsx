import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useProgress } from '../../hooks/useProgress';
import { createStyleHook } from '../../styles';
import { Row, Text } from '../ui';

/** Shows a dash until `value` is known, so that the card keeps its height. */
function Figure({ label, value = '–' }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <Text variant="bodyStrong">{value}</Text>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

export function ProfileFigures({ role }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const totals = useProgress().data?.[role];
  return (
    <Row wrap gap="sm" align="stretch">
      <Figure
        label={t('account:profile.orders')}
        value={totals && formatNumber(totals.completedOrderCount)}
      />
      <Figure label={t('account:profile.bottles')} value={totals && formatNumber(totals.bottles)} />
      <Figure
        label={t(`account:roles.${role}.total`)}
        value={totals && formatMoney(totals.earnedBani ?? totals.profitBani)}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
}));
