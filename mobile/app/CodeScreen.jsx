import {
  MINUTE_MS,
  parseSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@naveta/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../components/account/CodeField';
import { ResendButton } from '../components/account/ResendButton';
import { ErrorNotice, OnlineButton, Screen } from '../components/common';
import { Button, Card, Column, Notice, Text } from '../components/ui';
import { useCreateSession, usePendingCode, useRequestCode } from '../hooks/account/useEmailSignIn';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { playErrorHaptic } from '../services/device/haptics';

function CodeForm({ pendingCode: { email, linkToken, resendAt }, onChangeAddress }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [digits, setDigits] = useState('');
  const [error, setError] = useState(null);
  const codeRequest = useRequestCode();
  const sessionRequest = useCreateSession({
    onError(requestError) {
      playErrorHaptic();
      setError(requestError);
      if (requestError.field === 'code') setDigits('');
    },
  });

  function submitCode(text) {
    const { value: code, error: parseError = null } = parseSignInCode(text);
    setError(parseError);
    if (code) sessionRequest.mutate({ email, code, linkToken });
  }

  function handleChangeText(text) {
    const nextDigits = text.replace(/\D/g, '');
    setError(null);
    if (nextDigits.length <= SIGN_IN_CODE_LENGTH) setDigits(nextDigits);
    if (nextDigits.length >= SIGN_IN_CODE_LENGTH) submitCode(nextDigits);
  }

  function resendCode() {
    handleChangeText('');
    codeRequest.mutate({ email, linkToken });
  }

  return (
    <Screen
      title={t('account:code.title')}
      footer={
        <OnlineButton
          label={t('account:code.submit')}
          loading={sessionRequest.isPending}
          onPress={() => submitCode(digits)}
        />
      }
    >
      {Boolean(linkToken) && (
        <Notice icon="shield-check-outline" message={t('account:code.linkReason')} />
      )}
      <Card>
        <Column gap="none">
          <Text color="textSecondary" align="center">
            {t('account:code.sentTo')}
          </Text>
          <Text variant="heading" align="center">
            {email}
          </Text>
          <Button
            compact
            variant="text"
            label={t('account:code.wrongAddress')}
            onPress={onChangeAddress}
          />
        </Column>
        <CodeField
          value={digits}
          error={error ? getErrorMessage(error) : undefined}
          onChangeText={handleChangeText}
          onSubmitEditing={() => submitCode(digits)}
        />
        <ErrorNotice error={codeRequest.error} />
        {codeRequest.isSuccess && !error && (
          <Notice role="alert" tone="success" message={t('account:code.resent')} />
        )}
        <ResendButton
          key={resendAt}
          resendAt={resendAt}
          loading={codeRequest.isPending}
          onPress={resendCode}
        />
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('account:code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS })}
      </Text>
    </Screen>
  );
}

/** Welcome opens this screen while a code is pending, and going back abandons that code. */
export default function CodeScreen({ navigation }) {
  const [pendingCode, setPendingCode] = usePendingCode();
  // Keeps the form on screen during the closing transition, when the code is no longer pending.
  const [initialCode] = useState(pendingCode);
  useEffect(
    () => navigation.addListener('beforeRemove', () => setPendingCode(null)),
    [navigation, setPendingCode],
  );
  return <CodeForm pendingCode={pendingCode ?? initialCode} onChangeAddress={navigation.goBack} />;
}
