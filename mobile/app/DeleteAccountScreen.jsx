import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionBlockers } from '../components/account/DeletionBlockers';
import { DeletionEffects } from '../components/account/DeletionEffects';
import { ConfirmDialog, OnlineButton, QueryView, Screen } from '../components/common';
import { Card, SwitchRow } from '../components/ui';
import { useShowToast } from '../context/ToastContext';
import { useDeleteAccount, useDeletionStatus } from '../hooks/account/useAccount';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const statusQuery = useDeletionStatus();
  const { data: status, refetch: refetchStatus } = statusQuery;
  const [forfeitBani, setForfeitBani] = useState(0);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAccount({
    onDeleted: () => showToast({ message: t('account:deletion.done') }),
    onError() {
      refetchStatus();
    },
  });

  // A blocker is resolved on another screen, from which the user comes back.
  useFocusEffect(
    useCallback(() => {
      refetchStatus();
    }, [refetchStatus]),
  );

  function getDisabledReason() {
    if (status.blockers.length > 0) return t('account:deletion.blockedReason');
    const needsConsent = status.balanceBani > 0 && status.balanceBani !== forfeitBani;
    return needsConsent ? t('account:deletion.consentReason') : undefined;
  }

  return (
    <Screen
      title={t('account:deletion.title')}
      query={statusQuery}
      footer={
        status && (
          <OnlineButton
            variant="danger"
            label={t('account:deletion.action')}
            disabledReason={getDisabledReason()}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <QueryView query={statusQuery}>
        {({ balanceBani, blockers }) => (
          <>
            {blockers.length > 0 && <DeletionBlockers blockers={blockers} />}
            {blockers.length === 0 && balanceBani > 0 && (
              <Card>
                <SwitchRow
                  padded={false}
                  title={t('account:deletion.forfeit', { balanceBani })}
                  subtitle={t('account:deletion.forfeitHint')}
                  value={forfeitBani === balanceBani}
                  onChange={(hasConsented) => setForfeitBani(hasConsented ? balanceBani : 0)}
                />
              </Card>
            )}
            <DeletionEffects />
          </>
        )}
      </QueryView>
      <ConfirmDialog
        destructive
        visible={isConfirming}
        icon="trash-can-outline"
        title={t('account:deletion.confirmTitle')}
        message={t('account:deletion.confirmMessage')}
        confirmLabel={t('account:deletion.confirm')}
        mutation={deletion}
        onConfirm={() => deletion.mutate({ forfeitBani })}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
