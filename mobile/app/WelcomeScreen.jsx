import { parseEmail } from '@naveta/rules';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProviderOptions } from '../components/account/ProviderOptions';
import { TermsNote } from '../components/account/TermsNote';
import { WelcomeHero } from '../components/account/WelcomeHero';
import { ErrorNotice, HeaderGradient, OnlineButton, TextField } from '../components/common';
import { Column } from '../components/ui';
import { usePendingCode, useRequestCode } from '../hooks/account/useEmailSignIn';
import { useProviderSignIn } from '../hooks/account/useProviderSignIn';
import { createStyleHook, spacing } from '../styles';

/** Space under the focused field, so that its error and its button stay above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [pendingCode, setPendingCode] = usePendingCode();
  const codeRequest = useRequestCode();
  const providerSignIn = useProviderSignIn();
  const { control, handleSubmit } = useForm({ defaultValues: { email: pendingCode?.email ?? '' } });

  useEffect(() => {
    if (!pendingCode) return;
    if (pendingCode.expiresAt > Date.now()) navigation.navigate('Code');
    else setPendingCode(null);
  }, [navigation, pendingCode, setPendingCode]);

  const submitEmail = handleSubmit(({ email }) => {
    providerSignIn.clearOutcome();
    codeRequest.mutate({ email: parseEmail(email).value });
  });

  return (
    <HeaderGradient style={[styles.page, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <WelcomeHero />
        <Column style={[styles.panel, { paddingBottom: insets.bottom + spacing.xs }]}>
          <TextField
            control={control}
            name="email"
            icon="email-outline"
            label={t('account:welcome.email')}
            placeholder={t('account:welcome.emailPlaceholder')}
            parse={parseEmail}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            returnKeyType="go"
            onSubmitEditing={submitEmail}
          />
          <ErrorNotice error={codeRequest.error} onRetry={submitEmail} />
          <OnlineButton
            label={t('account:welcome.continueWithEmail')}
            loading={codeRequest.isPending}
            onPress={submitEmail}
          />
          <ProviderOptions signIn={providerSignIn} />
          <TermsNote />
        </Column>
      </KeyboardAwareScrollView>
    </HeaderGradient>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  page: { flex: 1 },
  content: { flexGrow: 1 },
  panel: {
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.card,
  },
}));
