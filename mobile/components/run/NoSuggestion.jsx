import { DEFAULT_RADIUS_KM, MAX_CLAIMED_ORDERS } from '@naveta/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

/** Says why there is no run to suggest, and offers the next step. */
export function NoSuggestion({ reason, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = (screen) => navigation.popTo('Tabs', { screen });
  const { icon, onPress } = {
    no_origin: { icon: 'crosshairs-question', onPress: () => openTab('Map') },
    no_orders: { icon: 'map-search-outline', onPress: onRetry },
    no_free_slots: { icon: 'bike', onPress: () => openTab('Run') },
    insufficient_funds: { icon: 'wallet-outline', onPress: () => navigation.replace('Deposit') },
  }[reason];

  return (
    <EmptyState
      icon={icon}
      title={t(`door:suggestion.empty.${reason}.title`)}
      message={t(`door:suggestion.empty.${reason}.message`, {
        radiusKm: DEFAULT_RADIUS_KM,
        max: MAX_CLAIMED_ORDERS,
      })}
      action={{ label: t(`door:suggestion.empty.${reason}.action`), onPress }}
    />
  );
}
