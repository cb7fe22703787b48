import { View } from 'react-native';
import { createStyleHook, useAppTheme } from '../../styles';
import { Icon, Text } from '../ui';

/** A disc with the first character of `name`. */
export function Avatar({ name, tone = 'success' }) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const [initial] = name;
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: tones[tone].background }]}>
      {initial ? (
        <Text variant="title" tone={tone} maxFontSizeMultiplier={1}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="account-outline" size={26} tone={tone} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
