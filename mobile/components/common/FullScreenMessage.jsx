import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { createStyleHook, useAppTheme } from '../../styles';

/** Centres `children` on an empty page, in place of the navigator. */
export function FullScreenMessage({ children }) {
  const styles = useStyles();
  const { isDark } = useAppTheme();
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
}));
