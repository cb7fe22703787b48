import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RingedAvatar } from '../components/account/RingedAvatar';
import { DisplayNameField, parseDisplayName } from '../components/account/DisplayNameField';
import { ErrorNotice, OnlineButton, Screen } from '../components/common';
import { Button, Card, Column, Text } from '../components/ui';
import { useSession } from '../context/SessionContext';
import { useUpdateUser } from '../hooks/account/useUpdateUser';

export default function DisplayNameScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const update = useUpdateUser();
  const { control, handleSubmit } = useForm({ defaultValues: { displayName: '' } });
  const typedName = useWatch({ control, name: 'displayName' });
  const submitName = handleSubmit(({ displayName }) =>
    update.mutate({ displayName: parseDisplayName(displayName).value }),
  );
  return (
    <Screen
      title={t('account:displayName.title')}
      subtitle={t('account:step', { number: 1 })}
      footer={
        <>
          <ErrorNotice error={update.error} />
          <OnlineButton
            label={t('common:actions.continue')}
            loading={update.isPending}
            onPress={submitName}
          />
        </>
      }
    >
      <Card>
        <Column gap="sm" align="center">
          <RingedAvatar name={typedName} />
          <Text role="heading" variant="heading" align="center">
            {t('account:displayName.question')}
          </Text>
        </Column>
        <DisplayNameField autoFocus control={control} onSubmitEditing={submitName} />
      </Card>
      <Button
        compact
        variant="text"
        label={t('account:displayName.otherAccount')}
        onPress={signOut}
      />
    </Screen>
  );
}
