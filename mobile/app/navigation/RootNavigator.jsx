import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { FullScreenMessage, QueryView } from '../../components/common';
import { usePreferences } from '../../context/PreferencesContext';
import { useCurrentUserQuery, useSession } from '../../context/SessionContext';
import { useNotifier } from '../../hooks/notifications/useNotifier';
import { useUserFieldSync } from '../../hooks/account/useUserFieldSync';
import { useExpiredClaimRemoval } from '../../hooks/orders/useExpiredClaimRemoval';
import { useAppTheme } from '../../styles';
import { createNavigationTheme } from '../../styles/libraryThemes';
import { getSessionStage, routesByStage } from '../routes';
import { createLinking } from './linking';

const Stack = createNativeStackNavigator();

function SignedInEffects() {
  useUserFieldSync('language', usePreferences().language);
  useNotifier();
  useExpiredClaimRemoval();
  return null;
}

/** Shown when a session is restored but its user is not in the stored cache. */
function PendingUser() {
  const query = useCurrentUserQuery();
  return (
    <FullScreenMessage>
      <QueryView query={query}>{() => null}</QueryView>
    </FullScreenMessage>
  );
}

export default function RootNavigator({ navigationRef }) {
  const theme = useAppTheme();
  const { isSignedIn, hasSignedOut, user } = useSession();
  const stage = getSessionStage(user);
  const linking = useMemo(() => createLinking(stage, hasSignedOut), [stage, hasSignedOut]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  if (isSignedIn && !user) return <PendingUser />;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      onReady={SplashScreen.hide}
    >
      <StatusBar style="light" />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* A new navigationKey clears the stack, so a role switch opens that role's home. */}
        <Stack.Group navigationKey={`${stage}/${user?.activeRole}`}>
          {routesByStage[stage].map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {isSignedIn && <SignedInEffects />}
    </NavigationContainer>
  );
}
