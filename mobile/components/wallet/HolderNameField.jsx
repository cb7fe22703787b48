import { parseText, TEXT_FIELDS } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { TextField } from '../common';

export const parseHolderName = (text) => parseText(text, TEXT_FIELDS.holderName);

export function HolderNameField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="holderName"
      label={t('wallet:withdraw.holderName')}
      hint={t('wallet:withdraw.holderNameHint')}
      parse={parseHolderName}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}
