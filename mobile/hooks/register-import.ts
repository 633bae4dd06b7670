import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { RegisterDraft } from '@tanawub/shared/register-import';
import {
  applyRegisterImport,
  previewRegisterImport,
  readRegisterFile,
} from '@/lib/api/register-import';
import { useRuntime } from './runtime';
import { useApiMutation, useNewId } from './server';

export const useReadRegisterFile = () => useApiMutation(readRegisterFile, { quiet: true });

/** `draft.fileRows` must stay the same while the component is mounted. */
export function useRegisterPreview(draft: RegisterDraft) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['register-preview', useNewId(), draft.answers],
    queryFn: () => previewRegisterImport(api, draft),
    // Reloads on the return from a screen that may have created a group.
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useApplyRegisterImport() {
  const { t } = useTranslation();
  return useApiMutation(applyRegisterImport, {
    invalidates: ['members', 'roster', 'swaps', 'cards'],
    success: t('registerImport.done'),
  });
}
