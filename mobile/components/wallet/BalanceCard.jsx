import { calculateAvailable } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyleHook } from '../../styles';
import { Button, Card, Column, Row, Text } from '../ui';

function Figure({ label, amountBani, testID }) {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  return (
    <Column accessible gap="none" align="center" style={styles.figure}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong" align="center" testID={testID}>
        {formatMoney(amountBani)}
      </Text>
    </Column>
  );
}

/** `funds` is `{ balanceBani, reservedBani }`. The filled button is the active role's usual one. */
export function BalanceCard({ funds }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const isCollector = useSession().user.activeRole === 'collector';
  return (
    <Card style={styles.card}>
      <Column accessible gap="none" align="center">
        <Text color="textSecondary">{t('wallet:balance')}</Text>
        <Text variant="display" color="primary" align="center" testID="wallet-balance">
          {formatMoney(funds.balanceBani)}
        </Text>
      </Column>
      <Row wrap gap="sm">
        <Figure
          label={t('wallet:available')}
          amountBani={calculateAvailable(funds)}
          testID="wallet-available"
        />
        <Figure
          label={t('wallet:reserved')}
          amountBani={funds.reservedBani}
          testID="wallet-reserved"
        />
      </Row>
      <Row wrap gap="sm">
        <Button
          compact
          icon="plus"
          variant={isCollector ? 'primary' : 'secondary'}
          label={t('wallet:deposit.action')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('Deposit')}
          style={styles.half}
        />
        <Button
          compact
          icon="bank-outline"
          variant={isCollector ? 'secondary' : 'primary'}
          label={t('wallet:withdraw.action')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('Withdraw')}
          style={styles.half}
        />
      </Row>
      {!isOnline && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('wallet:offline')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => {
  const half = { flexGrow: 1, minWidth: '44%', maxWidth: '100%' };
  return {
    card: { borderRadius: radii.xl, borderWidth: 0 },
    half,
    figure: { ...half, padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.fill },
  };
});
