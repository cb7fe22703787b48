import { View } from 'react-native';
import { createStyleHook } from '../../styles';
import { Icon, Text } from '../ui';

const MAX_INITIAL_COUNT = 2;

function getInitials(name) {
  const words = name.split(' ').filter(Boolean).slice(0, MAX_INITIAL_COUNT);
  return words.map(([firstCharacter]) => firstCharacter.toUpperCase()).join('');
}

/** The initials of `name` in a ringed disc. */
export function Avatar({ name }) {
  const styles = useStyles();
  const initials = getInitials(name);
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.disc}>
        {initials ? (
          <Text variant="title" tone="success" maxFontSizeMultiplier={1}>
            {initials}
          </Text>
        ) : (
          <Icon name="account-outline" size={30} tone="success" />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones, radii }) => ({
  ring: { padding: 3, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.brand },
  disc: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.success.background,
  },
}));
