import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { isHoldRow } from '../../utils/walletActivity';
import { Card, Column, Icon, Row, Text } from '../ui';
import { AmountRow } from './AmountRow';
import { WithdrawalStatusChip } from './WithdrawalStatusChip';

const EVENT_STYLES = {
  deposit: { icon: 'plus', tone: 'success' },
  deposit_reversal: { icon: 'credit-card-refund-outline', tone: 'danger' },
  claim: { icon: 'lock-outline', tone: 'neutral' },
  release: { icon: 'lock-open-variant-outline', tone: 'neutral' },
  earning: { icon: 'bottle-soda-classic-outline', tone: 'success' },
  payment: { icon: 'bottle-soda-classic-outline', tone: 'violet' },
  withdrawal: { icon: 'bank-outline', tone: 'info' },
  withdrawal_refund: { icon: 'arrow-u-left-top', tone: 'success' },
};

function EventParts({ parts }) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.parts}>
      {parts.map(({ id, label, amount, color }) => (
        <Row key={id} wrap gap="none" style={styles.part}>
          <Text variant="caption" color="textSecondary" style={styles.partLabel}>
            {label}
          </Text>
          <Text variant="caption" color={color} align="right" style={styles.partAmount}>
            {amount}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** One movement of money with its parts. It opens its order, or calls `onOpenWithdrawal(id)`. */
export const EventCard = memo(function EventCard({ event, onOpenWithdrawal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBottles, formatMoney, formatSignedMoney, formatTime } = useFormatters();
  const { kind, amountBani, isHoldOnly, rows, orderId, withdrawal } = event;

  // A hold has no sign, because it does not change the balance.
  const amount = isHoldOnly ? formatMoney(amountBani) : formatSignedMoney(amountBani);
  const isVoid = withdrawal?.status === 'rejected';
  const signColor = amountBani > 0 ? 'primary' : 'text';
  const title = t(`wallet:events.${kind}`);
  const subtitle = [
    formatTime(event.createdAt),
    orderId && formatBottles(event.bottleCount),
    withdrawal && t('wallet:withdrawal.accountEnding', { ending: withdrawal.iban.slice(-4) }),
  ]
    .filter(Boolean)
    .join(' · ');
  const parts = (rows.length > 1 ? rows : []).map((row) => ({
    id: row.id,
    label: t(`wallet:parts.${row.type}`),
    amount: isHoldRow(row) ? formatMoney(row.amountBani) : formatSignedMoney(row.amountBani),
    color: isHoldRow(row) ? 'textSecondary' : 'text',
  }));
  const spokenParts = [
    title,
    amount,
    withdrawal && t(`wallet:withdrawal.status.${withdrawal.status}`),
    subtitle,
    ...parts.map((part) => `${part.label} ${part.amount}`),
  ];

  function openDetails() {
    if (withdrawal) onOpenWithdrawal(withdrawal.id);
    else navigation.navigate('Order', { orderId });
  }

  const hasDetails = Boolean(orderId || withdrawal);
  return (
    <Card
      accessible
      testID={`wallet-event-${kind}`}
      aria-label={hasDetails ? spokenParts.filter(Boolean).join(', ') : undefined}
      onPress={hasDetails ? openDetails : undefined}
    >
      <AmountRow
        {...EVENT_STYLES[kind]}
        {...{ title, subtitle, amount, isVoid }}
        amountColor={isHoldOnly || isVoid ? 'textSecondary' : signColor}
      />
      {parts.length > 0 && !isVoid && <EventParts parts={parts} />}
      {kind === 'withdrawal' && (
        <Row gap="sm">
          <Column flex gap="sm">
            <WithdrawalStatusChip status={withdrawal.status} />
            {isVoid && <Text variant="caption">{withdrawal.rejectionReason}</Text>}
          </Column>
          <Icon name="chevron-right" />
        </Row>
      )}
    </Card>
  );
});

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  parts: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
  part: { columnGap: spacing.sm },
  partLabel: { flexShrink: 1 },
  partAmount: { flexGrow: 1, flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
