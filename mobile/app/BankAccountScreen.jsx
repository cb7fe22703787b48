import { formatIban, parseIban } from '@naveta/rules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '../components/account/ProfileForm';
import { OnlineButton } from '../components/common';
import { Notice } from '../components/ui';
import { HolderNameField, parseHolderName } from '../components/wallet/HolderNameField';
import { IbanField } from '../components/wallet/IbanField';
import { useSession } from '../context/SessionContext';
import { useUpdateUser } from '../hooks/account/useUpdateUser';

export default function BankAccountScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const update = useUpdateUser();
  const { control, handleSubmit } = useForm({
    defaultValues: {
      iban: formatIban(user.iban ?? ''),
      holderName: user.holderName ?? user.displayName,
    },
  });
  const submitAccount = handleSubmit(({ iban, holderName }) =>
    update.mutate({ iban: parseIban(iban).value, holderName: parseHolderName(holderName).value }),
  );
  return (
    <ProfileForm
      title={t('account:bank.title')}
      control={control}
      mutation={update}
      onSubmit={submitAccount}
    >
      <IbanField control={control} />
      <HolderNameField control={control} onSubmitEditing={submitAccount} />

      <Notice icon="shield-check-outline" message={t('account:bank.notice')} />
      {user.iban && (
        <OnlineButton
          variant="dangerText"
          label={t('account:bank.remove')}
          disabled={update.isPending}
          offlineReason={null}
          onPress={() => update.mutate({ iban: null, holderName: null })}
        />
      )}
    </ProfileForm>
  );
}
