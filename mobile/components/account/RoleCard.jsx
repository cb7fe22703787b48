import {
  calculateCost,
  calculateProfit,
  calculateReward,
  CONTAINER_DEPOSIT_BANI,
} from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { createStyleHook, useAppTheme } from '../../styles';
import { Card, Chip, Column, Icon, Row, Text } from '../ui';
import { RoleArtwork } from './RoleArtwork';

export const ROLE_STYLES = {
  recycler: { icon: 'home-outline', tone: 'success' },
  collector: { icon: 'bike', tone: 'info' },
};

const BOTTLE_RATES = {
  rewardBani: calculateReward(1),
  costBani: calculateCost(1),
  profitBani: calculateProfit(1),
  depositBani: CONTAINER_DEPOSIT_BANI,
};

export function RoleCard({ role, isActive, loading, disabled, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useAppTheme();
  const { tone } = ROLE_STYLES[role];
  return (
    <Card
      aria-busy={loading}
      disabled={disabled}
      onPress={onPress}
      style={isActive && styles.active}
    >
      <Row>
        <RoleArtwork role={role} />
        <Column flex gap="none">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {t(`common:roles.${role}`)}
            </Text>
            {isActive && <Chip tone="success" icon="check" label={t('account:roles.current')} />}
          </Row>
          <Text color="textSecondary">{t(`account:roles.${role}.summary`)}</Text>
        </Column>
      </Row>
      <Text>{t(`account:roles.${role}.description`, BOTTLE_RATES)}</Text>
      <Row style={[styles.earnings, { backgroundColor: tones[tone].background }]}>
        <Text flex variant="bodyStrong" tone={tone}>
          {t(`account:roles.${role}.earnings`, BOTTLE_RATES)}
        </Text>
        {loading ? (
          <ActivityIndicator aria-hidden color={tones[tone].foreground} />
        ) : (
          <Icon name="arrow-right" tone={tone} />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radii, spacing }) => ({
  active: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  earnings: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radii.md },
}));
