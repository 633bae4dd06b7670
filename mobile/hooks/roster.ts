import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { RosterFilter } from '@tanawub/shared/roster';
import { indexRoster, createRosterQuery } from '@/lib/roster';
import { useMember, useRuntime } from './runtime';

export function useRoster(filter?: RosterFilter) {
  const enabled = useMember() !== undefined || filter?.groupId !== undefined;
  return useQuery({ ...createRosterQuery(useRuntime(), filter), enabled, select: indexRoster });
}

export const useNote = (shiftId: string) =>
  useStore(useRuntime().notes.store, (notes) => notes[shiftId]);

export const useHasNote = (shiftId: string) =>
  useStore(useRuntime().notes.store, (notes) => Boolean(notes[shiftId]?.text));

/** Returns the shifts that have a note. Typing in one does not change the result. */
export const useNotedShifts = () =>
  useStore(
    useRuntime().notes.store,
    useShallow((notes) =>
      Object.values(notes).flatMap(({ text, shift }) => (text && shift ? shift : [])),
    ),
  );

export function useUnsentNoteCount() {
  const { notes } = useRuntime();
  return useSyncExternalStore(notes.store.subscribe, notes.countUnsent);
}

/** A shift whose note waits for the user to choose between two texts. */
export const useConflictedShiftId = () =>
  useStore(useRuntime().notes.store, (notes) =>
    Object.keys(notes).find((shiftId) => notes[shiftId]?.rival),
  );
