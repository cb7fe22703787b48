import { MAX_RATING } from '@naveta/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRateOrder } from '../../hooks/useTrust';
import { ErrorNotice, OnlineButton } from '../common';
import { Card, Column, Icon, Row, Text, Touchable } from '../ui';
import { getCounterpartyRole } from './counterparty';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

function Star({ isFilled, size }) {
  if (isFilled) return <Icon name="star" size={size} color="primary" />;
  return <Icon name="star-outline" size={size} color="inputBorder" />;
}

function GivenRating({ rating }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{t('door:rating.given')}</Text>
        <Row
          accessible
          role="img"
          aria-label={t('door:rating.stars', { count: rating })}
          gap="none"
        >
          {RATINGS.map((value) => (
            <Star key={value} isFilled={value <= rating} size={24} />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

/** Asks a party to rate a completed order. A rating is final, so it takes a second tap to send. */
export function RatingCard({ order }) {
  const { t } = useTranslation();
  const [rating, setRating] = useState(0);
  const mutation = useRateOrder();
  if (order.status !== 'completed' || !order.role) return null;
  if (order.ownRating) return <GivenRating rating={order.ownRating} />;

  const question = t(`door:rating.question.${getCounterpartyRole(order)}`);
  const sendRating = () => mutation.mutate({ orderId: order.id, rating });

  return (
    <Card>
      <Column gap="xs" align="center">
        <Text role="heading" variant="bodyStrong" align="center">
          {question}
        </Text>
        <Row role="radiogroup" aria-label={question} gap="none">
          {RATINGS.map((value) => (
            <Touchable
              key={value}
              role="radio"
              aria-label={t('door:rating.stars', { count: value })}
              aria-checked={value === rating}
              onPress={() => setRating(value)}
              style={styles.star}
            >
              <Star isFilled={value <= rating} size={40} />
            </Touchable>
          ))}
        </Row>
        <Text variant="caption" color="textSecondary" align="center">
          {rating > 0 ? t(`door:rating.meanings.${rating}`) : t('door:rating.hint')}
        </Text>
      </Column>
      <ErrorNotice error={mutation.error} />
      {rating > 0 && (
        <OnlineButton
          variant="secondary"
          label={t('door:rating.send')}
          loading={mutation.isPending}
          onPress={sendRating}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  star: { width: 50, height: 50, alignItems: 'center', justifyContent: 'center' },
});
