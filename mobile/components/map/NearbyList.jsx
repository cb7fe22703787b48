import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { PagedList, useContentPadding } from '../common';
import { TabBarFade } from '../navigation/TabBarFade';
import { ClaimsStrip } from '../orders/ClaimsStrip';
import { EmptyState, Text } from '../ui';
import { BalanceBanner } from './BalanceBanner';
import { describeEmptySearch } from './MapStatus';
import { NearbyOrderCard } from './NearbyOrderCard';

const getOrders = (page) => page.orders;
const renderOrder = ({ item }) => <NearbyOrderCard order={item} />;

/** Every result of `search` by distance, under the same balance and claims that the map shows. */
export function NearbyList({ search }) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const { radiusKm } = search.parameters;
  const orders = search.query.data?.pages.flatMap(getOrders) ?? [];
  const header = (
    <>
      <BalanceBanner orders={orders} />
      <ClaimsStrip style={styles.claims} />
      {orders.length > 0 && (
        <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
          {search.isAreaMoved
            ? t('map:list.byAreaCenter', { radiusKm })
            : t('map:list.byDistance', { radiusKm })}
        </Text>
      )}
    </>
  );

  return (
    <>
      <PagedList
        query={search.query}
        getItems={getOrders}
        renderItem={renderOrder}
        header={header}
        empty={<EmptyState {...describeEmptySearch(search, t)} />}
        contentContainerStyle={{ ...contentPadding, paddingTop: spacing.sm }}
      />
      <TabBarFade />
    </>
  );
}

const styles = StyleSheet.create({
  claims: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  heading: { marginBottom: -spacing.sm },
});
