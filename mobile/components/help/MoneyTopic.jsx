import { calculateProfit, PLATFORM_FEE_BANI, RECYCLER_RATE_BANI } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, useAppTheme } from '../../styles';
import { Card, Column, Row, Text, ValueRow } from '../ui';
import { HELP_VALUES } from './helpValues';
import { QuestionList } from './QuestionList';

const SHARES = [
  { name: 'recycler', amountBani: RECYCLER_RATE_BANI, color: 'primary' },
  { name: 'collector', amountBani: calculateProfit(1), color: 'lime' },
  { name: 'platform', amountBani: PLATFORM_FEE_BANI, color: 'accent' },
];

export function MoneyTopic() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { colors } = useAppTheme();
  return (
    <>
      <Card title={t('help:money.title', HELP_VALUES)}>
        <Row gap="xs">
          {SHARES.map(({ name, amountBani, color }) => (
            <View
              key={name}
              style={[styles.segment, { flex: amountBani, backgroundColor: colors[color] }]}
            />
          ))}
        </Row>
        {SHARES.map(({ name, amountBani, color }) => (
          <Row key={name} gap="sm">
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Column flex>
              <ValueRow label={t(`help:money.shares.${name}`)} value={formatMoney(amountBani)} />
            </Column>
          </Row>
        ))}
        <Text variant="caption" color="textSecondary">
          {t('help:money.explanation', HELP_VALUES)}
        </Text>
      </Card>
      <QuestionList names={['payment', 'withdrawal', 'deposit', 'reserved']} />
    </>
  );
}

const styles = StyleSheet.create({
  segment: { height: 20, borderRadius: radii.sm },
  dot: { width: 12, height: 12, borderRadius: radii.pill },
});
