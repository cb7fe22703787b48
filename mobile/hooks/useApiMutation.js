import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';
import { useApiClient } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { isFinalRefusal } from '../services/api/ApiError';
import { createPersistentKeyStore } from '../services/storage/idempotencyKeys';

const hashVariables = (variables) => hashKey([variables]);

/**
 * `useMutation` for every write to the backend.
 *
 * `request(client, variables)` receives a client whose POST carries an Idempotency-Key. Equal
 * `variables` reuse the key until the server gives a definite answer (2xx or 4xx), so a retry after
 * a lost reply acts once. A call made while an equal one is in flight joins it.
 * `invalidates` lists the query keys to refetch after a success. `persistKeysAs` names a record
 * that keeps the keys across restarts, for a write that the server would accept a second time.
 */
export function useApiMutation({
  request,
  invalidates = [],
  persistKeysAs,
  onSuccess,
  ...options
}) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { userStore } = useSession();
  const [idempotencyKeys] = useState(() =>
    persistKeysAs ? createPersistentKeyStore(userStore, persistKeysAs) : new Map(),
  );
  const [pendingCalls] = useState(() => new Map());

  async function sendRequest(variables) {
    const hash = hashVariables(variables);
    const idempotencyKey = idempotencyKeys.get(hash) ?? randomUUID();
    // Stored first, because the app can be killed while the request is in flight.
    await idempotencyKeys.set(hash, idempotencyKey);
    try {
      const body = await request(apiClient.withOptions({ idempotencyKey }), variables);
      idempotencyKeys.delete(hash);
      return body;
    } catch (error) {
      if (isFinalRefusal(error)) idempotencyKeys.delete(hash);
      throw error;
    }
  }

  const { mutateAsync: startMutation, ...mutation } = useMutation({
    ...options,
    mutationFn: sendRequest,
    async onSuccess(...callbackArguments) {
      await onSuccess?.(...callbackArguments);
      invalidates.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
    },
  });

  const mutateAsync = useCallback(
    (variables, callbacks) => {
      const hash = hashVariables(variables);
      if (!pendingCalls.has(hash)) {
        const call = startMutation(variables, callbacks).finally(() => pendingCalls.delete(hash));
        pendingCalls.set(hash, call);
      }
      return pendingCalls.get(hash);
    },
    [pendingCalls, startMutation],
  );

  const mutate = useCallback(
    (variables, callbacks) => {
      // The failure is reported through `error` and `onError`.
      mutateAsync(variables, callbacks).catch(() => {});
    },
    [mutateAsync],
  );

  return { ...mutation, mutate, mutateAsync };
}
