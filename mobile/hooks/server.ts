import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';
import type { Api } from '@/lib/api/client';
import { showToast } from '@/lib/feedback';
import { formatError } from '@/lib/i18n';
import type { Topic } from '@/lib/offline/persisted-query';
import { getCacheScope } from '@/lib/stores/session';
import { useRuntime, useUser } from './runtime';

/** A server read that lives in memory only, such as what officers see of other people. */
export function useLiveQuery<Data>(key: [Topic, ...unknown[]], fetch: (api: Api) => Promise<Data>) {
  const { api } = useRuntime();
  return useQuery({ queryKey: [...key, getCacheScope(useUser())], queryFn: () => fetch(api) });
}

interface Effects<Input, Result> {
  /** Read again afterwards, also after an API error, which often means that they had changed. */
  invalidates?: Topic[];
  /** The toast that reports success. */
  success?: string | ((result: Result, input: Input) => string);
  /** Runs before success is reported. */
  apply?: (result: Result, input: Input) => unknown;
  /** The screen shows the failure itself, in place of a toast. */
  quiet?: boolean;
  /** `{ retry: false }` disables the automatic retry after a lost response. */
  mutationOptions?: { retry: false };
}

/** A write to the server, with its toast, its haptic and the reads that follow it. */
export function useApiMutation<Result, Input = void>(
  send: (api: Api, input: Input) => Promise<Result>,
  { invalidates = [], success, apply, quiet, mutationOptions }: Effects<Input, Result> = {},
) {
  const { api, queries } = useRuntime();
  return useMutation({
    mutationFn: (input: Input) => send(api, input),
    gcTime: 0,
    ...mutationOptions,
    async onSuccess(result, input) {
      await apply?.(result, input);
      if (success)
        showToast('success', typeof success === 'string' ? success : success(result, input));
    },
    onError: (error) => quiet || showToast('error', formatError(error)),
    onSettled() {
      for (const topic of invalidates) void queries.invalidateQueries({ queryKey: [topic] });
    },
  });
}

/** Reads a topic again each time that the screen comes into view. */
export function useRefreshOnFocus(topic: Topic): void {
  const { queries } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      void queries.refetchQueries({ queryKey: [topic], type: 'active' }, { cancelRefetch: false });
    }, [queries, topic]),
  );
}

/** The id of the record that a form creates. Sending the form again creates nothing more. */
export const useNewId = () => useState(randomUUID)[0];
