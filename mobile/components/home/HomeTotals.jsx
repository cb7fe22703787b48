import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/useFormatters';
import { Column, Icon, Row, StatGrid, StatTile, Text, Touchable } from '../ui';

const UNKNOWN_VALUE = '–';

/** The wallet balance and the recycler's `totals`, which are undefined until they load. */
export function HomeTotals({ totals }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatNumber } = useFormatters();
  const { user } = useSession();
  return (
    <>
      <Touchable testID="home-balance" onPress={() => navigation.navigate('Wallet')}>
        <Row>
          <Column flex gap="none">
            <Text variant="caption" color="onHeaderSecondary">
              {t('orders:home.balance')}
            </Text>
            <Text variant="display" color="onHeader">
              {formatMoney(user.balanceBani)}
            </Text>
          </Column>
          <Icon name="chevron-right" size={28} color="onHeaderSecondary" />
        </Row>
      </Touchable>
      <StatGrid>
        <StatTile
          onHeader
          testID="home-bottles"
          label={t('orders:home.bottles')}
          value={totals ? formatNumber(totals.bottles) : UNKNOWN_VALUE}
        />
        <StatTile
          onHeader
          testID="home-earned"
          label={t('orders:home.earned')}
          value={totals ? formatMoney(totals.earnedBani) : UNKNOWN_VALUE}
        />
      </StatGrid>
    </>
  );
}
