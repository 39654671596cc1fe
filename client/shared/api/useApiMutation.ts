import type { Endpoint, EndpointInput, EndpointOutput } from '@loquat/domain/common/endpoint';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { hideToast, showFailureToast } from '../toast';
import { callApi } from './callApi';
import { queryClient } from './queryClient';

/** Writes through `endpoint`, then refreshes every query. */
export function useApiMutation<E extends Endpoint>(endpoint: E, fixedIdempotencyKey?: string) {
  // One key per input until it succeeds, so that a retry cannot write twice.
  const idempotencyKeys = useRef(new Map<string, string>());

  const { mutateAsync, isPending, isSuccess, error, reset } = useMutation({
    async mutationFn(input: EndpointInput<E>) {
      const serializedInput = JSON.stringify(input);
      const key =
        fixedIdempotencyKey ?? idempotencyKeys.current.get(serializedInput) ?? randomUUID();
      idempotencyKeys.current.set(serializedInput, key);
      const output = await callApi(endpoint, input, key);
      idempotencyKeys.current.delete(serializedInput);
      return output;
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });

  type OnSuccess = (output: EndpointOutput<E>) => void;

  /** Reports a failure in a toast, with Retry where that can help. */
  function run(input: EndpointInput<E>, onSuccess?: OnSuccess): void {
    hideToast();
    mutateAsync(input).then(onSuccess, (failure) =>
      showFailureToast(failure, () => run(input, onSuccess)),
    );
  }

  /** For a dialog or form, which shows `error` itself. */
  function runInline(input: EndpointInput<E>, onSuccess?: OnSuccess): void {
    mutateAsync(input).then(onSuccess, () => undefined);
  }

  return { run, runInline, mutateAsync, isPending, isSuccess, error, reset };
}
