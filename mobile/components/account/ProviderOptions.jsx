import { IDENTITY_PROVIDER_NAMES } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePublicSettings } from '../../hooks/usePublicSettings';
import { ErrorNotice } from '../common';
import { Column, Divider, Notice, Row, Text } from '../ui';
import { ProviderButton } from './ProviderButton';

/** A button for each provider that the backend offers. `signIn` comes from useProviderSignIn. */
export function ProviderOptions({ signIn }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: settings } = usePublicSettings();
  const providers = Object.keys(IDENTITY_PROVIDER_NAMES).filter((provider) =>
    settings?.identityProviders.includes(provider),
  );
  if (providers.length === 0) return null;

  const retrySignIn = () => signIn.startSignIn(signIn.provider);
  return (
    <Column>
      <Row>
        <Divider style={styles.rule} />
        <Text variant="caption" color="textSecondary">
          {t('account:welcome.or')}
        </Text>
        <Divider style={styles.rule} />
      </Row>
      <ErrorNotice error={signIn.error} onRetry={retrySignIn} />
      {signIn.isCancelled && (
        <Notice
          role="alert"
          tone="neutral"
          message={t('account:welcome.cancelled')}
          action={{ label: t('common:actions.retry'), onPress: retrySignIn }}
        />
      )}
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          loading={signIn.isPending && signIn.provider === provider}
          disabled={signIn.isPending || !isOnline}
          onPress={() => signIn.startSignIn(provider)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ rule: { flex: 1 } });
