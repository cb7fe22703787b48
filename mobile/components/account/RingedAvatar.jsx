import { View } from 'react-native';
import { createStyleHook } from '../../styles';
import { Avatar } from '../ui';

export function RingedAvatar({ name }) {
  const styles = useStyles();
  return (
    <View style={styles.ring}>
      <Avatar name={name} size={58} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  ring: { padding: 3, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.brand },
}));
