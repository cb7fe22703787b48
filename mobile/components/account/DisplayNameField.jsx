import { parseText, TEXT_FIELDS } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { TextField } from '../common';

export const parseDisplayName = (text) => parseText(text, TEXT_FIELDS.displayName);

export function DisplayNameField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="displayName"
      icon="account-outline"
      label={t('account:displayName.label')}
      hint={t('account:displayName.hint')}
      parse={parseDisplayName}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
