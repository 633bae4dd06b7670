import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { RosterFilter, Shift, ShiftValues } from '@tanawub/shared/roster';
import { addShift, cancelShift, editShift } from '@/lib/api/roster';
import { indexRoster, rosterQuery } from '@/lib/roster';
import { useMember, useRuntime } from './runtime';
import { useApiMutation, useNewId } from './server';

export function useRoster(filter?: RosterFilter) {
  const enabled = useMember() !== undefined || filter?.groupId !== undefined;
  return useQuery({ ...rosterQuery(useRuntime(), filter), enabled, select: indexRoster });
}

export const useNote = (shiftId: string) =>
  useStore(useRuntime().notes.store, (notes) => notes[shiftId]);

export const useHasNote = (shiftId: string) =>
  useStore(useRuntime().notes.store, (notes) => Boolean(notes[shiftId]?.text));

export function useUnsentNoteCount() {
  const { notes } = useRuntime();
  return useSyncExternalStore(notes.store.subscribe, notes.countUnsent);
}

/** A shift whose note waits for the user to choose between two texts. */
export const useConflictedShiftId = () =>
  useStore(useRuntime().notes.store, (notes) =>
    Object.keys(notes).find((shiftId) => notes[shiftId]?.rival),
  );

export function useSaveShift(groupId: string, shift?: Shift) {
  const { t } = useTranslation();
  const id = useNewId();
  return useApiMutation(
    (api, values: ShiftValues) =>
      shift
        ? editShift(api, shift.id, { ...values, version: shift.version })
        : addShift(api, { ...values, id, groupId }),
    { invalidates: ['roster'], success: t('roster.shiftSaved') },
  );
}

export function useCancelShift() {
  const { t } = useTranslation();
  return useApiMutation(cancelShift, {
    invalidates: ['roster', 'swaps'],
    success: t('roster.shiftCancelled'),
  });
}
