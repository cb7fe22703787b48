import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { playTapHaptic } from '../../services/device/haptics';
import { createStyleHook, spacing, useAppTheme } from '../../styles';
import { Icon, Text, Touchable } from '../ui';
import { TabBarFade } from './TabBarFade';
import {
  CENTER_BUTTON_OVERHANG,
  CENTER_BUTTON_SIZE,
  getTabBarOffset,
  TAB_BAR_HEIGHT,
} from './tabBarLayout';

/** The `[selected, unselected]` icons of each destination. */
const ICONS = {
  Home: ['home-variant', 'home-variant-outline'],
  Run: ['map-marker-multiple', 'map-marker-multiple-outline'],
  Progress: ['chart-box', 'chart-box-outline'],
  NewOrder: ['plus', 'plus'],
  Map: ['map', 'map-outline'],
  Wallet: ['wallet', 'wallet-outline'],
  Profile: ['account-circle', 'account-circle-outline'],
};

const CENTER_INDEX = 2;

function TabButton({ name, isCenter, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common:tabs.${name}`);
  const icon = ICONS[name][isSelected ? 0 : 1];
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={isCenter ? styles.centerButton : styles.tab}
    >
      {isCenter ? (
        <Icon name={icon} size={30} color="onPrimary" />
      ) : (
        <>
          <Icon name={icon} size={25} color={color} />
          <Text
            adjustsFontSizeToFit
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            variant={isSelected ? 'smallStrong' : 'small'}
            color={color}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

/** The floating capsule. `destinations` holds five route names; the middle one is the raised disc. */
export function FloatingTabBar({ destinations, state, navigation, insets }) {
  const styles = useStyles();
  const { isDark } = useAppTheme();
  const selectedName = state.routes[state.index].name;
  const sideMargin = useWindowDimensions().width < 360 ? spacing.sm : spacing.lg;
  const position = { right: sideMargin, bottom: getTabBarOffset(insets), left: sideMargin };

  function openDestination(name, isCenter) {
    if (isCenter) playTapHaptic();
    navigation.navigate(name);
  }

  return (
    <>
      {selectedName !== 'Map' && <TabBarFade />}
      <View role="tablist" style={[styles.container, position]}>
        <View style={styles.capsule}>
          <BlurView
            intensity={40}
            tint={isDark ? 'dark' : 'light'}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.tint} />
        </View>
        {destinations.map((name, index) => (
          <TabButton
            key={name}
            name={name}
            isCenter={index === CENTER_INDEX}
            isSelected={name === selectedName}
            onPress={() => openDestination(name, index === CENTER_INDEX)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors, radii, shadows }) => ({
  container: {
    position: 'absolute',
    height: TAB_BAR_HEIGHT + CENTER_BUTTON_OVERHANG,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: 6,
    pointerEvents: 'box-none',
  },
  capsule: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: TAB_BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: 28,
    boxShadow: shadows.large,
  },
  tint: {
    flex: 1,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  centerButton: {
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.medium,
  },
}));
