import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DisplayNameField, parseDisplayName } from '../components/account/DisplayNameField';
import { ProfileForm } from '../components/account/ProfileForm';
import { Card } from '../components/ui';
import { useSession } from '../context/SessionContext';
import { useUpdateUser } from '../hooks/account/useUpdateUser';

export default function EditNameScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const update = useUpdateUser();
  const { control, handleSubmit } = useForm({ defaultValues: { displayName: user.displayName } });
  const submitName = handleSubmit(({ displayName }) =>
    update.mutate({ displayName: parseDisplayName(displayName).value }),
  );
  return (
    <ProfileForm
      title={t('account:displayName.editTitle')}
      control={control}
      mutation={update}
      onSubmit={submitName}
    >
      <Card>
        <DisplayNameField autoFocus control={control} onSubmitEditing={submitName} />
      </Card>
    </ProfileForm>
  );
}
