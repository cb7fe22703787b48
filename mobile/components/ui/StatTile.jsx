import { useWindowDimensions, View } from 'react-native';
import { createStyleHook } from '../../styles';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Text } from './Text';

const MIN_TILE_WIDTH = 130;
const LONG_VALUE_LENGTH = 10;

/** Lays StatTiles out two to a row, or one to a row with large text. */
export function StatGrid({ children }) {
  return (
    <Row wrap align="stretch">
      {children}
    </Row>
  );
}

/** A figure with its label. `onHeader` draws it for the gradient, without an icon. */
export function StatTile({ icon, tone, value, label, onHeader = false, ...props }) {
  const styles = useStyles();
  const { fontScale, width } = useWindowDimensions();
  const Container = onHeader ? View : Card;
  const isCramped = width < 360 || String(value).length > LONG_VALUE_LENGTH;
  return (
    <Container
      accessible
      style={[
        styles.tile,
        onHeader && styles.onHeader,
        { flexBasis: MIN_TILE_WIDTH * Math.max(fontScale, 1) },
      ]}
      {...props}
    >
      {icon && !onHeader && <IconTile icon={icon} tone={tone} size={36} />}
      <View>
        <Text variant={isCramped ? 'heading' : 'title'} color={onHeader ? 'onHeader' : 'text'}>
          {value}
        </Text>
        <Text variant="caption" color={onHeader ? 'onHeaderSecondary' : 'textSecondary'}>
          {label}
        </Text>
      </View>
    </Container>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  tile: { flexGrow: 1, flexShrink: 1, gap: spacing.sm, padding: 14 },
  onHeader: { borderRadius: radii.lg, backgroundColor: colors.headerTile },
}));
