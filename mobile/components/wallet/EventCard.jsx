import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../styles';
import { isHoldRow } from '../../utils/walletActivity';
import { Card, Column, Row, Text } from '../ui';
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

function useEventText({ kind, amountBani, isHoldOnly, rows, createdAt, bottleCount, withdrawal }) {
  const { t } = useTranslation();
  const { formatBottles, formatMoney, formatSignedMoney, formatTime } = useFormatters();
  // A hold has no sign, because it does not change the balance.
  const amount = isHoldOnly ? formatMoney(amountBani) : formatSignedMoney(amountBani);
  const title = t(`wallet:events.${kind}`);
  const subtitleItems = [
    formatTime(createdAt),
    bottleCount && formatBottles(bottleCount),
    kind === 'withdrawal' && `IBAN …${withdrawal.iban.slice(-4)}`,
    kind === 'withdrawal_refund' && t('wallet:withdrawal.refunded'),
  ];
  const subtitle = subtitleItems.filter(Boolean).join(' · ');
  const parts = (rows.length > 1 ? rows : []).map((row) => ({
    id: row.id,
    label: t(`wallet:parts.${row.type}`),
    amount: isHoldRow(row) ? formatMoney(row.amountBani) : formatSignedMoney(row.amountBani),
    color: isHoldRow(row) ? 'textSecondary' : 'text',
  }));
  const spokenItems = [
    title,
    amount,
    subtitle,
    kind === 'withdrawal' && t(`wallet:withdrawal.status.${withdrawal.status}`),
    ...parts.map((part) => `${part.label} ${part.amount}`),
  ];
  return { title, subtitle, amount, parts, label: spokenItems.filter(Boolean).join(', ') };
}

/** One movement of money with its parts. It opens its order, or calls `onOpenWithdrawal(id)`. */
export const EventCard = memo(function EventCard({ event, onOpenWithdrawal }) {
  const navigation = useNavigation();
  const { parts, label, ...rowText } = useEventText(event);
  const { kind, orderId, withdrawal } = event;
  const isLink = Boolean(orderId || withdrawal);
  const signColor = event.amountBani > 0 ? 'primary' : 'text';

  function openDetails() {
    if (withdrawal) onOpenWithdrawal(withdrawal.id);
    else navigation.navigate('Order', { orderId });
  }

  return (
    <Card
      accessible
      testID={`wallet-event-${kind}`}
      aria-label={isLink ? label : undefined}
      onPress={isLink ? openDetails : undefined}
    >
      <AmountRow
        {...EVENT_STYLES[kind]}
        {...rowText}
        isLink={isLink}
        amountColor={event.isHoldOnly ? 'textSecondary' : signColor}
      >
        {kind === 'withdrawal' && (
          <>
            <WithdrawalStatusChip status={withdrawal.status} />
            {withdrawal.status === 'rejected' && (
              <Text variant="caption">{withdrawal.rejectionReason}</Text>
            )}
          </>
        )}
      </AmountRow>
      {parts.length > 0 && <EventParts parts={parts} />}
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
