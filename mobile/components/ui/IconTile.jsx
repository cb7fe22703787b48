import { View } from 'react-native';
import { useAppTheme } from '../../styles';
import { Icon } from './Icon';
import { useIsNarrowLayout } from './useIsNarrowLayout';

export function IconTile({ icon, tone = 'success', size = 44, round = false }) {
  const { tones } = useAppTheme();
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: round ? size / 2 : size * 0.32,
    backgroundColor: tones[tone].background,
  };
  return (
    <View style={style}>
      <Icon name={icon} size={Math.round(size * 0.52)} tone={tone} />
    </View>
  );
}

/** The IconTile before a row's text. It is omitted in a narrow layout. */
export function LeadingTile(props) {
  return useIsNarrowLayout() ? null : <IconTile {...props} />;
}
