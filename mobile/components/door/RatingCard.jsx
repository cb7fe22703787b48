import { MAX_RATING } from '@naveta/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRateOrder } from '../../hooks/door/useTrust';
import { ErrorNotice, OnlineButton } from '../common';
import { BottomSheet, Card, Column, Icon, Row, Text, Touchable } from '../ui';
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

function StarPicker({ label, rating, onChange }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" justify="center">
      {RATINGS.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={t('door:rating.stars', { count: value })}
          aria-checked={value === rating}
          onPress={() => onChange(value)}
          style={styles.star}
        >
          <Star isFilled={value <= rating} size={40} />
        </Touchable>
      ))}
    </Row>
  );
}

/** Asks a party to rate a completed order. A rating is final, so a sheet confirms it. */
export function RatingCard({ order }) {
  const { t } = useTranslation();
  const [rating, setRating] = useState(0);
  const mutation = useRateOrder();
  if (order.status !== 'completed' || !order.role) return null;
  if (order.ownRating) return <GivenRating rating={order.ownRating} />;

  const question = t(`door:rating.question.${getCounterpartyRole(order)}`);
  const starPicker = <StarPicker label={question} rating={rating} onChange={setRating} />;
  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <OnlineButton
        label={t('door:rating.send')}
        loading={mutation.isPending}
        onPress={() => mutation.mutate({ orderId: order.id, rating })}
      />
    </>
  );

  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="bodyStrong" align="center">
          {question}
        </Text>
        {starPicker}
      </Column>
      {rating > 0 && (
        <BottomSheet visible title={question} footer={footer} onClose={() => setRating(0)}>
          <Column gap="xs">
            {starPicker}
            <Text variant="heading" align="center">
              {t(`door:rating.meanings.${rating}`)}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {t('door:rating.hint')}
            </Text>
          </Column>
        </BottomSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  star: { width: 50, height: 50, alignItems: 'center', justifyContent: 'center' },
});
