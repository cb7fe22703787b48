import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useUpdateUser } from '../../hooks/account/useUpdateUser';
import { createStyleHook } from '../../styles';
import { OnlineButton } from '../common';
import { Card, Chip, Column, Row, Text } from '../ui';
import { RingedAvatar } from './RingedAvatar';
import { ProfileFigures } from './ProfileFigures';
import { ROLE_STYLES } from './RoleCard';
import { RoleSwitchError } from './RoleSwitchError';

export function AccountCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user } = useSession();
  const roleSwitch = useUpdateUser();
  const otherRole = user.activeRole === 'recycler' ? 'collector' : 'recycler';
  return (
    <Card style={styles.card}>
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
      <Row>
        <RingedAvatar name={user.displayName} />
        <Column flex gap="xs">
          <View>
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {user.displayName}
            </Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {user.email}
            </Text>
          </View>
          <Chip {...ROLE_STYLES[user.activeRole]} label={t(`common:roles.${user.activeRole}`)} />
        </Column>
      </Row>
      <ProfileFigures role={user.activeRole} />
      <RoleSwitchError mutation={roleSwitch} />
      <OnlineButton
        icon="swap-horizontal"
        label={t(`account:roles.${otherRole}.switch`)}
        loading={roleSwitch.isPending}
        onPress={() => roleSwitch.mutate({ activeRole: otherRole })}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  card: { gap: spacing.lg, overflow: 'hidden' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: radii.pill, opacity: 0.08 },
  largeCircle: { top: -70, right: -40, width: 160, backgroundColor: colors.brand },
  smallCircle: { top: 44, right: -24, width: 72, backgroundColor: colors.lime },
}));
