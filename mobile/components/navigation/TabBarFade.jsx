import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../styles';
import { getTabBarClearance } from './tabBarLayout';

/** Fades out the content that scrolls under the tab bar. */
export function TabBarFade() {
  const { colors } = useAppTheme();
  const safeArea = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[`${colors.page}00`, colors.page]}
      locations={[0, 0.6]}
      style={[styles.fade, { height: getTabBarClearance(safeArea) }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
