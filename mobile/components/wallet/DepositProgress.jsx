import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook, useAppTheme } from '../../styles';
import { Celebration, OnlineButton, Screen } from '../common';
import { Button, Card, Column, IconTile, Text } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';
import { BankPageButton } from './BankPageButton';
import { DepositTotals } from './DepositTotals';

const DISC_SIZE = 72;
/** The steps that wait for the user. The others show a spinner. */
const STEP_ICONS = { challenge: 'shield-lock-outline', unconfirmed: 'cloud-question-outline' };

/** Returns the step that a `payment` of useDeposit has reached, or null while the form applies. */
export function getDepositStep({ deposit, isSubmitting, isUnconfirmed }) {
  if (isSubmitting) return 'sending';
  if (isUnconfirmed) return 'unconfirmed';
  if (!deposit || deposit.status === 'failed') return null;
  return deposit.actionUrl ? 'challenge' : deposit.status;
}

function WaitingMessage({ icon, title, message }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Column align="center" style={styles.message}>
      {icon ? (
        <IconTile round size={DISC_SIZE} icon={icon} tone="warning" />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.primary} style={styles.disc} />
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

/** The Deposit screen once the wallet has approved. It has no way to start a second payment. */
export function DepositProgress({ payment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSignedMoney } = useFormatters();
  const { deposit } = payment;
  const step = getDepositStep(payment);
  const title = t(`wallet:deposit.steps.${step}.title`);
  const message = t(`wallet:deposit.steps.${step}.message`);
  useAnnouncement(title);

  const footers = {
    unconfirmed: <OnlineButton label={t('common:actions.retry')} onPress={payment.resendRequest} />,
    challenge: <BankPageButton deposit={deposit} />,
    pending: (
      <Button variant="secondary" label={t('common:actions.close')} onPress={navigation.goBack} />
    ),
    done: <Button label={t('common:actions.done')} onPress={navigation.goBack} />,
  };
  return (
    <Screen title={t('wallet:deposit.title')} footer={footers[step]}>
      <Card>
        {step === 'done' ? (
          <Celebration title={title} value={formatSignedMoney(deposit.netBani)} message={message} />
        ) : (
          <WaitingMessage icon={STEP_ICONS[step]} title={title} message={message} />
        )}
      </Card>
      {deposit && <DepositTotals amountBani={deposit.amountBani} />}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing, tones }) => ({
  message: { paddingVertical: spacing.lg },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    backgroundColor: tones.success.background,
  },
}));
