import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useAppTheme } from '../../styles';
import { BicycleWithCrate, HouseWithCrate } from './artworkParts';

function Skyline() {
  const { colors } = useAppTheme();
  return (
    <G opacity={0.55}>
      <Path
        fill={colors.headerControl}
        d="M128 160V62h52v98zM186 160V86h46v74zM286 160V34h58v126z"
      />
      <Path
        stroke={colors.headerControl}
        strokeWidth={9}
        strokeDasharray="9 9"
        d="M144 72v46M164 72v46M200 96v28M218 96v28M304 46v46M326 46v46"
      />
    </G>
  );
}

function Coin({ x, y, radius }) {
  const { colors } = useAppTheme();
  return (
    <G>
      <Circle cx={x} cy={y} r={radius} fill={colors.accent} />
      <Circle
        cx={x}
        cy={y}
        r={radius * 0.62}
        fill="none"
        stroke={colors.onAccent}
        strokeOpacity={0.3}
        strokeWidth={2}
      />
    </G>
  );
}

/** A crate waits by a house, a bicycle arrives, and coins travel from it to the house. */
export function WelcomeArtwork() {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 160"
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Skyline />
        <Path
          fill="none"
          stroke={colors.onHeaderSecondary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="0.5 8"
          d="M268 66Q200 -14 116 38"
        />
        <Coin x={243} y={42} radius={8} />
        <Coin x={196} y={21} radius={13} />
        <Coin x={146} y={24} radius={10} />
        <HouseWithCrate />
        <BicycleWithCrate />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The artwork takes the height that the text and the form leave.
  frame: { flexGrow: 1, minHeight: 110 },
});
