import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { spacing, useAppTheme } from '../../styles';
import { Text } from '../ui';

/** Each container's outline and details in a 40 by 72 box. All carry the same label and barcode. */
const DRAWINGS = {
  plastic: {
    tone: 'info',
    outline: 'M16 3h8v7c0 4 8 7 8 16v39a4 4 0 0 1-4 4H12a4 4 0 0 1-4-4V26c0-9 8-12 8-16z',
    details: 'M14.5 8.5h11M8 29h24M8 60h24',
  },
  glass: {
    tone: 'success',
    outline: 'M17 3h6l1 16c0 5 6 7 6 14v33a3 3 0 0 1-3 3H13a3 3 0 0 1-3-3V33c0-7 6-9 6-14z',
    details: 'M16 7.5h8',
  },
  metal: {
    tone: 'warning',
    outline: 'M10 22h20v3l3 4v35l-3 5H10l-3-5V29l3-4z',
    details: 'M7 29h26M7 63h26M18 22l6-4',
  },
};

const LABEL_PATH = 'M14 38h12a1 1 0 0 1 1 1v13a1 1 0 0 1-1 1H14a1 1 0 0 1-1-1V39a1 1 0 0 1 1-1z';
const BARCODE_PATH = 'M16 41.5v8M18.2 41.5v8M21.4 41.5v8M24 41.5v8';

export function ContainerDrawing({ material, label }) {
  const { colors, tones } = useAppTheme();
  const { tone, outline, details } = DRAWINGS[material];
  const { background, foreground } = tones[tone];
  const lineProps = {
    stroke: foreground,
    strokeWidth: 1.6,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Svg width={45} height={81} viewBox="0 0 40 72">
        <Path d={outline} fill={foreground} fillOpacity={0.14} {...lineProps} />
        <Path d={details} fill="none" {...lineProps} />
        <Path d={LABEL_PATH} fill={colors.card} />
        <Path d={BARCODE_PATH} stroke={foreground} strokeWidth={1.2} />
      </Svg>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: 14,
  },
});
