import { View } from 'react-native';
import { useAppTheme } from '../../styles';
import { Icon } from './Icon';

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
