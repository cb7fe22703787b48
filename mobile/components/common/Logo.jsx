import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import logoPaths from '../../assets/logoPaths.json';
import { useAppTheme } from '../../styles';

/** The Naveta mark: a bottle crate whose handle is a smile. `onHeader` suits the gradient. */
export function Logo({ size = 48, onHeader = false }) {
  const { colors } = useAppTheme();
  const crateColor = onHeader ? colors.onHeader : colors.primary;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={logoPaths.viewBox}>
        <Path d={logoPaths.caps} fill={crateColor} />
        <Path d={logoPaths.bottles} fill={colors.lime} />
        <Path d={logoPaths.accentBottle} fill={colors.accent} />
        <Path d={logoPaths.crate} fillRule="evenodd" fill={crateColor} />
      </Svg>
    </View>
  );
}
