import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { OrderHints } from '../door';
import { OrderAge } from '../orders/RelativeTime';
import { Button, Card, Chip, Row } from '../ui';
import { StopHeading } from './StopHeading';

/** A stop of a suggestion: an open order, or a claim that the collector already holds. */
export function SuggestedStop({ number, order, canSkip, onSkip }) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={t('door:run.stop', { number })}>
      <StopHeading number={number} order={order} />
      <OrderHints order={order} />
      {order.role ? (
        <Chip tone="info" icon="check" label={t('door:suggestion.claimedByYou')} />
      ) : (
        <Row wrap gap="none" justify="space-between">
          <OrderAge order={order} />
          <Button
            compact
            variant="text"
            label={t('door:suggestion.skip')}
            disabled={!canSkip}
            onPress={onSkip}
            style={styles.skip}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  skip: { marginVertical: -spacing.sm, marginHorizontal: -spacing.md },
});
