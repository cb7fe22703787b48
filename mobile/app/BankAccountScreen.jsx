import { formatIban, parseIban, parseText, TEXT_FIELDS } from '@naveta/rules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '../components/account/ProfileForm';
import { OnlineButton, TextField } from '../components/common';
import { Notice } from '../components/ui';
import { IbanField } from '../components/wallet/IbanField';
import { useSession } from '../context/SessionContext';
import { useUpdateUser } from '../hooks/useUpdateUser';

const parseHolderName = (text) => parseText(text, TEXT_FIELDS.holderName);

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
      <IbanField control={control} name="iban" />
      <TextField
        control={control}
        name="holderName"
        label={t('account:bank.holder')}
        hint={t('account:bank.holderHint')}
        parse={parseHolderName}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitAccount}
      />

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
