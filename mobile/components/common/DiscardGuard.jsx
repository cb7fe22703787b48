import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

/** While `hasUnsavedChanges` is true, asks before the screen is closed by a button or a gesture. */
export function DiscardGuard({ hasUnsavedChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      destructive
      visible={blockedAction !== null}
      title={t('common:discard.title')}
      message={t('common:discard.message')}
      confirmLabel={t('common:discard.confirm')}
      cancelLabel={t('common:discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
