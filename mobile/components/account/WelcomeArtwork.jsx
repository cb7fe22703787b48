import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import logoPaths from '../../assets/logoPaths.json';
import { useAppTheme } from '../../styles';

const WIDTH = 360;
const HEIGHT = 160;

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

function House() {
  const { colors } = useAppTheme();
  return (
    <G>
      <Rect x={94} y={42} width={12} height={26} rx={2} fill={colors.onHeaderSecondary} />
      <Path fill={colors.onHeaderSecondary} d="M26 160V78l46-38 46 38v82z" />
      <Path
        fill="none"
        stroke={colors.onHeader}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
        d="M18 83l54-45 54 45"
      />
      <Circle cx={72} cy={72} r={7} fill={colors.brand} />
      <Path fill={colors.headerStart} d="M39 160v-42a14 14 0 0 1 28 0v42z" />
      <Circle cx={61} cy={135} r={2} fill={colors.accent} />
      <Rect x={80} y={104} width={26} height={26} rx={5} fill={colors.accent} />
      <Path stroke={colors.onHeaderSecondary} strokeWidth={2.5} d="M93 104v26M80 117h26" />
    </G>
  );
}

function Crate({ transform }) {
  const { colors } = useAppTheme();
  return (
    <G transform={transform}>
      <Path d={logoPaths.caps} fill={colors.onHeader} />
      <Path d={logoPaths.bottles} fill={colors.lime} />
      <Path d={logoPaths.crate} fillRule="evenodd" fill={colors.accent} />
    </G>
  );
}

function Bicycle() {
  const { colors } = useAppTheme();
  return (
    <G fill="none" strokeWidth={4.5} strokeLinecap="round" strokeLinejoin="round">
      <Circle cx={228} cy={136} r={21.5} stroke={colors.onHeader} />
      <Circle cx={306} cy={136} r={21.5} stroke={colors.onHeader} />
      <Path stroke={colors.lime} d="M228 136l14-50M238 102l33 34h35l-25-34h-43M271 136l13-43" />
      <Path stroke={colors.onHeader} d="M242 86l2-5h12M276 91h14M299 108h31" />
      <Circle cx={271} cy={136} r={5} fill={colors.onHeader} />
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
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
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
        <House />
        <Crate transform="translate(124 96.6) scale(0.72)" />
        <Bicycle />
        <Crate transform="translate(291 62) scale(0.5)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 420, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' },
});
