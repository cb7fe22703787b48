import { View } from 'react-native';
import { createStyleHook, useAppTheme } from '../../styles';
import { Icon, Text } from '../ui';

const BOTTLE_ICON = 'bottle-soda-classic';
const TIP_ANCHOR = { x: 0.5, y: 1 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function MarkerLabel({ color, children }) {
  const styles = useStyles();
  return (
    <Text variant="label" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
      {children}
    </Text>
  );
}

function TagShape({ label, icon, backgroundColor, content }) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <View style={[styles.tip, styles.tipOutline]} />
      <View style={[styles.outlined, styles.tag, { backgroundColor }]}>
        <Icon name={icon} size={17} color={content} />
        <MarkerLabel color={content}>{label}</MarkerLabel>
      </View>
      <View style={[styles.tip, { backgroundColor }]} />
    </View>
  );
}

function PinShape({ label, icon, backgroundColor, content }) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <View style={[styles.outlined, styles.disc, { backgroundColor }]}>
        {label ? (
          <MarkerLabel color={content}>{label}</MarkerLabel>
        ) : (
          <Icon name={icon} size={20} color={content} />
        )}
      </View>
      <View style={[styles.stem, { backgroundColor }]} />
    </View>
  );
}

function ClusterShape({ label, backgroundColor, content }) {
  const styles = useStyles();
  return (
    <View style={styles.cluster}>
      <View style={[styles.halo, { backgroundColor }]} />
      <View style={[styles.outlined, styles.disc, styles.clusterDisc]}>
        <MarkerLabel color={content}>{label}</MarkerLabel>
      </View>
    </View>
  );
}

function DotShape({ backgroundColor, haloSize }) {
  const styles = useStyles();
  return (
    <View style={[styles.centered, { width: haloSize, height: haloSize }]}>
      <View style={[styles.halo, { backgroundColor }]} />
      <View style={[styles.outlined, styles.dot, { backgroundColor }]} />
    </View>
  );
}

const TAG = { Shape: TagShape, anchor: TIP_ANCHOR, icon: BOTTLE_ICON };
const PIN = { Shape: PinShape, anchor: TIP_ANCHOR };
const DOT = { Shape: DotShape, anchor: CENTER_ANCHOR };
const PRIMARY = { fill: 'primary', content: 'onPrimary' };

/** `fill` and `content` are keys of the theme's colours; `tone` replaces `fill`. */
export const MARKER_KINDS = {
  area: { ...DOT, fill: 'primary', haloSize: 96, zIndex: 1 },
  origin: { ...DOT, tone: 'info', haloSize: 40, zIndex: 1 },
  unaffordable: { ...TAG, fill: 'textSecondary', content: 'card', zIndex: 2 },
  cluster: {
    Shape: ClusterShape,
    anchor: CENTER_ANCHOR,
    fill: 'brand',
    content: 'text',
    zIndex: 3,
  },
  order: { ...TAG, ...PRIMARY, zIndex: 4 },
  returnPoint: { ...PIN, fill: 'toast', content: 'onToast', icon: 'recycle', zIndex: 4 },
  address: { ...PIN, ...PRIMARY, icon: 'home', zIndex: 5 },
  stop: { ...PIN, ...PRIMARY, zIndex: 5 },
  claim: { ...TAG, tone: 'info', content: 'card', icon: 'check-bold', zIndex: 5 },
  selected: { ...TAG, fill: 'accent', content: 'onAccent', zIndex: 6 },
};

/** Draws a marker. It has no shadow, since a native map clips a marker to its layout box. */
export function MarkerView({ kind, label }) {
  const { colors, tones } = useAppTheme();
  const { Shape, fill, tone, icon, content, haloSize } = MARKER_KINDS[kind];
  const backgroundColor = tone ? tones[tone].foreground : colors[fill];
  return <Shape {...{ label, icon, backgroundColor, content, haloSize }} />;
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  stack: { minWidth: 44, minHeight: 44, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  outlined: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  label: { fontWeight: '700' },
  tag: { minHeight: 32, gap: 1, marginBottom: 7, paddingLeft: 5, paddingRight: 9 },
  tip: { position: 'absolute', bottom: 5, width: 9, height: 9, transform: [{ rotate: '45deg' }] },
  tipOutline: { bottom: 3, width: 13, height: 13, borderRadius: 2, backgroundColor: colors.card },
  disc: { minWidth: 38, minHeight: 38, paddingHorizontal: 5 },
  stem: { width: 3, height: 12, marginTop: -2, borderRadius: 2 },
  cluster: { padding: 5 },
  clusterDisc: { borderColor: colors.primary, backgroundColor: colors.card },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.2 },
  dot: { width: 18, height: 18, borderWidth: 3 },
}));
