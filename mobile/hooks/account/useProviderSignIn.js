import { SIGN_IN_REDIRECT_URL } from '@naveta/rules';
import { useLinkTo, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext';
import { startProviderSignIn } from '../../services/api/auth';
import { createPkcePair } from '../../services/pkce';
import { useApiMutation } from '../useApiMutation';
import { useCreateSession, useRequestCode } from './useEmailSignIn';
import { useDeviceValue } from '../useStoredValue';

const PROVIDER_FLOW_RECORD = { name: 'providerSignInFlow', version: 1 };

const needsEmailCode = (error) => error?.code === 'email_confirmation_required';

/**
 * Signs in with Google or Apple, from the screen that SIGN_IN_REDIRECT_URL links to.
 *
 * The outcome is read from the route's params. On Android it can arrive as a deep link alone: after
 * the browser has reported itself closed, or after the app was killed behind the browser.
 */
export function useProviderSignIn() {
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const { providerCode, error: redirectError } = useRoute().params ?? {};
  const { signInBrowser } = useServices();
  const [flow, setFlow] = useDeviceValue(PROVIDER_FLOW_RECORD);

  const authorization = useApiMutation({
    async request(client, { provider }) {
      const { codeVerifier, codeChallenge } = await createPkcePair();
      await setFlow({ provider, codeVerifier });
      const { authorizationUrl } = await startProviderSignIn(client, { provider, codeChallenge });
      return signInBrowser.openSession(authorizationUrl, SIGN_IN_REDIRECT_URL);
    },
    onSuccess(url) {
      if (url) linkTo(url.replace('naveta://', '/'));
      else navigation.replaceParams({ error: 'cancelled' });
    },
  });
  const codeRequest = useRequestCode();
  const sessionRequest = useCreateSession({
    onError(error) {
      if (needsEmailCode(error)) codeRequest.mutate(error.details);
    },
  });
  const mutations = [authorization, sessionRequest, codeRequest];

  const redeemCode = useEffectEvent(() => {
    if (flow) sessionRequest.mutate({ providerCode, codeVerifier: flow.codeVerifier });
  });
  useEffect(() => {
    if (providerCode) redeemCode();
  }, [providerCode]);

  function clearOutcome() {
    navigation.replaceParams({});
    mutations.forEach((mutation) => mutation.reset());
  }

  function startSignIn(provider) {
    clearOutcome();
    authorization.mutate({ provider });
  }

  function getError() {
    if (flow && redirectError === 'failed') return { code: 'provider_sign_in_failed' };
    return mutations.find(({ error }) => error && !needsEmailCode(error))?.error;
  }

  return {
    provider: flow?.provider,
    isPending: mutations.some((mutation) => mutation.isPending),
    isCancelled: Boolean(flow) && redirectError === 'cancelled',
    error: getError(),
    startSignIn,
    clearOutcome,
  };
}
