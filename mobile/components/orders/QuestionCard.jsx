import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAnswerQuestion } from '../../hooks/orders/useOrderActions';
import { createStyleHook } from '../../styles';
import { Button, Card, Chip, Column, Text } from '../ui';
import { ActionBar } from './ActionBar';

/** For each question, the answer which means that the recycler still has the bottles. */
const KEEP_ANSWERS = { bottles_taken: false, still_available: true };

/** Returns the reason given for ending the previous claim on `order`, or null. */
function findReleaseReason({ events }) {
  return events.findLast(({ kind }) => ['released', 'expired'].includes(kind))?.reason ?? null;
}

/**
 * Asks the recycler the order's `pendingQuestion`. After an answer that leaves nothing to pick up,
 * it calls `onBottlesGone({ isReported })`.
 */
export function QuestionCard({ order, onBottlesGone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const question = order.pendingQuestion;
  const keepAnswer = KEEP_ANSWERS[question];
  const isAboutRelease = question === 'bottles_taken';
  const releaseReason = isAboutRelease && findReleaseReason(order);
  const reply = useAnswerQuestion({
    onSuccess(_order, { answer }) {
      if (answer !== keepAnswer) onBottlesGone({ isReported: isAboutRelease });
    },
  });

  function getButtonProps(answer) {
    const isSending = reply.isPending && reply.variables.answer === answer;
    return {
      loading: isSending,
      disabled: !isOnline || (reply.isPending && !isSending),
      onPress: () => reply.mutate({ orderId: order.id, question, answer }),
    };
  }

  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {t(`orders:attention.${question}`)}
        </Text>
        <Text color="textSecondary">{t(`orders:question.${question}.message`)}</Text>
      </Column>
      {releaseReason && (
        <Chip
          tone="warning"
          label={t('orders:question.releaseReason', {
            reason: t(`orders:release.reasons.${releaseReason}`),
          })}
        />
      )}
      <ActionBar error={reply.error} message={!isOnline && t('common:offline.actionDisabled')}>
        <Button label={t(`orders:question.${question}.keep`)} {...getButtonProps(keepAnswer)} />
        <Button
          variant="secondary"
          label={t(`orders:question.${question}.gone`)}
          {...getButtonProps(!keepAnswer)}
        />
      </ActionBar>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { borderWidth: 2, borderColor: colors.accent },
}));
