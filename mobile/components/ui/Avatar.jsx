import { View } from 'react-native';
import { useAppTheme } from '../../styles';
import { IconTile } from './IconTile';
import { Text } from './Text';

const MAX_INITIAL_COUNT = 2;

function getInitials(name) {
  const words = name.split(' ').filter(Boolean).slice(0, MAX_INITIAL_COUNT);
  return words.map(([firstCharacter]) => firstCharacter.toUpperCase()).join('');
}

/** A disc with the initials of `name`, or with an icon if `name` is empty. */
export function Avatar({ name, size = 48, tone = 'success' }) {
  const { tones } = useAppTheme();
  const initials = getInitials(name);
  if (!initials) return <IconTile round icon="account-outline" size={size} tone={tone} />;

  const style = {
    width: size,
    height: size,
    justifyContent: 'center',
    borderRadius: size / 2,
    backgroundColor: tones[tone].background,
  };
  return (
    <View aria-hidden style={style}>
      <Text
        variant={size > 48 ? 'title' : 'heading'}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={1}
      >
        {initials}
      </Text>
    </View>
  );
}
