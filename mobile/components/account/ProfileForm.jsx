import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../context/ToastContext';
import { DiscardGuard, ErrorNotice, OnlineButton, Screen } from '../common';

/** A screen that edits part of the profile through `mutation`, and closes once that succeeds. */
export function ProfileForm({ title, control, mutation, onSubmit, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { isDirty } = useFormState({ control });

  const closeForm = useEffectEvent(() => {
    showToast({ message: t('account:profile.saved') });
    navigation.goBack();
  });
  // An effect, so that DiscardGuard has been released before the screen closes.
  useEffect(() => {
    if (mutation.isSuccess) closeForm();
  }, [mutation.isSuccess]);

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <OnlineButton
            label={t('common:actions.save')}
            loading={mutation.isPending}
            onPress={onSubmit}
          />
        </>
      }
    >
      {children}
      <DiscardGuard hasUnsavedChanges={isDirty && !mutation.isSuccess} />
    </Screen>
  );
}
