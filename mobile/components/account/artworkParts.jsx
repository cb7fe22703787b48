// SVG groups, placed in the 360 by 160 coordinate space of WelcomeArtwork.

import { Circle, G, Path, Rect } from 'react-native-svg';
import logoPaths from '../../assets/logoPaths.json';
import { useAppTheme } from '../../styles';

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

export function HouseWithCrate() {
  return (
    <G>
      <House />
      <Crate transform="translate(124 96.6) scale(0.72)" />
    </G>
  );
}

export function BicycleWithCrate() {
  return (
    <G>
      <Bicycle />
      <Crate transform="translate(291 62) scale(0.5)" />
    </G>
  );
}
