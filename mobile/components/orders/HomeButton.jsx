import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { Button } from '../ui';

const HOME_TABS = {
  recycler: { screen: 'Home', icon: 'home-outline' },
  collector: { screen: 'Map', icon: 'map-outline' },
};

/** Returns to the first screen of the user's active role. */
export function HomeButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeRole } = useSession().user;
  const { screen, icon } = HOME_TABS[activeRole];
  return (
    <Button
      icon={icon}
      label={t(`orders:backHome.${activeRole}`)}
      onPress={() => navigation.popTo('Tabs', { screen })}
    />
  );
}
