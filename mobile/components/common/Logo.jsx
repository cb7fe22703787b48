import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import logoPaths from '../../assets/logoPaths.json';
import { useAppTheme } from '../../styles';

/** The Naveta mark: a bottle crate whose handle is a smile. `onHeader` suits the gradient. */
export function Logo({ size = 48, onHeader = false }) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={logoPaths.viewBox}>
        <Path d={logoPaths.caps} fill={colors.accent} />
        <Path d={logoPaths.bottles} fill={onHeader ? colors.onHeaderSecondary : colors.lime} />
        <Path
          d={logoPaths.crate}
          fillRule="evenodd"
          fill={onHeader ? colors.onHeader : colors.primary}
        />
      </Svg>
    </View>
  );
}
