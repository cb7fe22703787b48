import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createStyleHook } from '../../styles';
import { FadeIn, IconButton, Row, Text } from '../ui';
import { NearbyOrderCard } from './NearbyOrderCard';

/** The card of the selected pin. It pages through `orders` that share a point, as in a block of flats. */
export function SelectionCard({ orders, index, maxHeight, onIndexChange, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepIndex = (step) => onIndexChange((index + step + orders.length) % orders.length);

  return (
    <FadeIn style={[styles.container, { maxHeight }]}>
      <Row style={styles.controls}>
        {orders.length > 1 && (
          <Row gap="none" style={styles.pager}>
            <IconButton
              icon="chevron-left"
              label={t('map:card.previous')}
              onPress={() => stepIndex(-1)}
            />
            <Text variant="label" maxFontSizeMultiplier={1.4}>
              {t('map:card.position', { position: index + 1, total: orders.length })}
            </Text>
            <IconButton
              icon="chevron-right"
              label={t('map:card.next')}
              onPress={() => stepIndex(1)}
            />
          </Row>
        )}
        <IconButton
          variant="raised"
          icon="close"
          label={t('common:actions.close')}
          onPress={onClose}
          style={styles.close}
        />
      </Row>
      <ScrollView alwaysBounceVertical={false} style={styles.card}>
        <NearbyOrderCard order={orders[index]} />
      </ScrollView>
    </FadeIn>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows, spacing }) => ({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  controls: { pointerEvents: 'box-none' },
  pager: { borderRadius: radii.pill, backgroundColor: colors.card, boxShadow: shadows.medium },
  close: { marginLeft: 'auto' },
  card: { borderRadius: radii.lg, backgroundColor: colors.card, boxShadow: shadows.large },
}));
