import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';
import { useApiClient } from '../context/ServicesContext';
import { isClientError } from '../services/api/ApiError';

const hashVariables = (variables) => hashKey([variables]);

/**
 * `useMutation` for every write to the backend.
 *
 * `request(client, variables)` receives a client whose POST carries an Idempotency-Key. Equal
 * `variables` reuse the key until the server gives a definite answer (2xx or 4xx), so a retry after
 * a lost reply acts once. A call made while an equal one is in flight joins it.
 * `invalidates` lists the query keys to refetch after a success.
 */
export function useApiMutation({ request, invalidates = [], onSuccess, ...options }) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const [idempotencyKeys] = useState(() => new Map());
  const [pendingCalls] = useState(() => new Map());

  async function sendRequest(variables) {
    const hash = hashVariables(variables);
    const idempotencyKey = idempotencyKeys.get(hash) ?? randomUUID();
    idempotencyKeys.delete(hash);
    try {
      return await request(apiClient.withOptions({ idempotencyKey }), variables);
    } catch (error) {
      // A 429 is sent before the key is looked up, so it says nothing about an earlier attempt.
      const isDefinite = isClientError(error) && error.status !== 429;
      if (!isDefinite) idempotencyKeys.set(hash, idempotencyKey);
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
