import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FloatingTabBar } from '../../components/navigation/FloatingTabBar';
import { useSession } from '../../context/SessionContext';
import { tabRoutes, tabsByRole } from '../routes/tabRoutes';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  const { user } = useSession();
  const { home, destinations } = tabsByRole[user.activeRole];
  return (
    <Tab.Navigator
      initialRouteName={home}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar destinations={destinations} {...props} />}
    >
      {tabRoutes
        .filter(({ name }) => destinations.includes(name))
        .map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
    </Tab.Navigator>
  );
}
