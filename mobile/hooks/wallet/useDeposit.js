import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useApiClient, useServices } from '../../context/ServicesContext';
import { isClientError, isFinalRefusal } from '../../services/api/ApiError';
import { createDeposit, fetchDeposit } from '../../services/api/wallet';
import { playErrorHaptic, playSuccessHaptic } from '../../services/device/haptics';
import { useApiMutation } from '../useApiMutation';
import { BALANCE_KEYS } from '../../services/queryKeys';

const DEPOSIT_POLL_INTERVAL_MS = 2000;

/** Returns the newest state of `submittedDeposit`, which it polls while that is pending. */
function useLatestDeposit(submittedDeposit) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { data: deposit = submittedDeposit } = useQuery({
    queryKey: ['deposit', submittedDeposit?.id],
    queryFn:
      submittedDeposit?.status === 'pending'
        ? ({ signal }) => fetchDeposit(apiClient, submittedDeposit.id, { signal })
        : skipToken,
    refetchInterval: ({ state: { data = submittedDeposit } }) =>
      data?.status === 'pending' && DEPOSIT_POLL_INTERVAL_MS,
    gcTime: 0,
    meta: { persist: false },
  });

  const status = deposit?.status;
  useEffect(() => {
    if (!status) return;
    if (status === 'done') playSuccessHaptic();
    if (status === 'failed') playErrorHaptic();
    for (const queryKey of BALANCE_KEYS) queryClient.invalidateQueries({ queryKey });
  }, [queryClient, status]);
  return deposit;
}

/**
 * Runs a deposit: the device wallet's sheet, the request, and the wait for the gateway's result.
 * Only the server's `deposit` says that money moved. `isUnconfirmed` means that the request got no
 * answer; `resendRequest` repeats it under the same idempotency key.
 */
export function useDeposit() {
  const { deviceWallet } = useServices();
  // With no gcTime, the wallet token in the variables leaves memory together with the screen.
  const submission = useApiMutation({ request: createDeposit, gcTime: 0 });
  const deposit = useLatestDeposit(submission.data);
  const isSheetOpenRef = useRef(false);
  const [hasSheetFailed, setHasSheetFailed] = useState(false);
  const [isResent, setIsResent] = useState(false);

  /** Resolves with true if the payment certainly charged nothing. */
  function submitPayment(variables) {
    return submission
      .mutateAsync(variables)
      .then(({ status }) => status === 'failed', isClientError);
  }

  async function startPayment(amountBani, paymentSettings) {
    if (isSheetOpenRef.current) return;
    isSheetOpenRef.current = true;
    submission.reset();
    setHasSheetFailed(false);
    setIsResent(false);
    try {
      const approval = await deviceWallet.requestPayment(amountBani, paymentSettings);
      if (!approval) return;
      const hasFailed = await submitPayment({ amountBani, wallet: approval.wallet });
      approval.closeSheet({ hasFailed });
    } catch {
      setHasSheetFailed(true);
    } finally {
      isSheetOpenRef.current = false;
    }
  }

  function resendRequest() {
    setIsResent(true);
    submission.mutate(submission.variables);
  }

  const isRefused = isResent ? isFinalRefusal(submission.error) : isClientError(submission.error);
  return {
    deposit,
    hasSheetFailed,
    isSubmitting: submission.isPending,
    isUnconfirmed: submission.isError && !isRefused,
    refusal: isRefused ? submission.error : null,
    startPayment,
    resendRequest,
  };
}
