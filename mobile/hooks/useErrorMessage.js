import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isOfflineError } from '../services/api/ApiError';

/** Returns `getErrorMessage(error)`, which translates an ApiError or a parser's `error`. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (isOfflineError(error)) return t('common:offline.requestFailed');
      // A newer backend can send a code that this release does not know.
      const defaultValue = error.serverMessage ?? t('common:error.unexpected');
      return t(`errors:${error.code}`, { ...error.details, defaultValue });
    },
    [t],
  );
}

/** Returns `createValidator(parse)`, which adapts a rules parser to react-hook-form's `validate`. */
export function useCreateValidator() {
  const getErrorMessage = useErrorMessage();
  return (parse) => (value) => {
    const { error } = parse(value);
    return error ? getErrorMessage(error) : true;
  };
}
