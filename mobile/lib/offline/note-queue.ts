import { createStore } from 'zustand/vanilla';
import { isApiError } from '@tanawub/shared/api-errors';
import { note as serverNote, type Note, type NotedShift } from '@tanawub/shared/roster';
import { getNotes, saveNote } from '../api/roster';
import type { Core } from '../core';
import { logError } from '../log';
import { oneAtATime } from '../one-at-a-time';
import { followUser, selectDataOwner } from '../stores/session';
import { createKeyValueStore } from './key-value-store';

const SEND_DEBOUNCE_MS = 700;

/** These concern the session, the account or the app, so the same note can succeed later. */
const TEMPORARY_STATUSES = [401, 403, 426, 429];

export interface LocalNote {
  text: string;
  /** The server's version that `text` is based on. */
  baseVersion: number;
  unsent: boolean;
  /** Sent without a response. It is sent again first, so that our own write is never a conflict. */
  inFlight?: string;
  /** The conflicting note from another phone. Nothing is sent until `resolveConflict`. */
  rival?: Pick<Note, 'text' | 'version'>;
  /** The server permanently refused `text`. Nothing is sent until the next edit. */
  isRejected?: boolean;
  /** The last known state of the shift, which keeps the note reachable once no roster has it. */
  shift?: NotedShift;
}

const isPermanentError = (error: unknown) =>
  isApiError(error) && !TEMPORARY_STATUSES.includes(error.status);

/** The signed-in user's notes: written to SQLite as they are typed, and sent when possible. */
export function createNoteQueue({ api, db, session }: Core) {
  const store = createStore<Record<string, LocalNote>>(() => ({}));
  let authorId: string | undefined;
  let sendTimer: ReturnType<typeof setTimeout> | undefined;

  const readStoredNotes = (userId: string | undefined) =>
    userId ? createKeyValueStore(db, `notes:${userId}`).readAll<LocalNote>() : {};

  followUser(session, (userId) => {
    authorId = userId;
    clearTimeout(sendTimer);
    store.setState(readStoredNotes(userId), true);
  });

  function updateNote(shiftId: string, changes: Partial<LocalNote>): void {
    if (!authorId) return;
    const note = {
      text: '',
      baseVersion: 0,
      unsent: false,
      ...store.getState()[shiftId],
      ...changes,
    };
    createKeyValueStore(db, `notes:${authorId}`).write(shiftId, note);
    store.setState({ [shiftId]: note });
  }

  function updateShift(shift: NotedShift): void {
    const knownVersion = store.getState()[shift.id]?.shift?.version ?? 0;
    if (knownVersion < shift.version) updateNote(shift.id, { shift });
  }

  async function sendNote(shiftId: string, senderId: string | undefined): Promise<void> {
    const note = store.getState()[shiftId];
    if (senderId !== authorId || !note?.unsent || note.rival || note.isRejected) return;
    const text = note.inFlight ?? note.text;
    const isEditedSince = () => store.getState()[shiftId]?.text !== text;
    updateNote(shiftId, { inFlight: text });

    let outcome: Partial<LocalNote>;
    try {
      const { version } = await saveNote(api, shiftId, { text, baseVersion: note.baseVersion });
      outcome = { baseVersion: version, unsent: isEditedSince() };
    } catch (error) {
      if (!isPermanentError(error)) return logError('send a note', error);
      outcome = isApiError(error, 'note_conflict')
        ? { rival: serverNote.parse(error.details?.note) }
        : { isRejected: !isEditedSince() };
    }
    if (senderId !== authorId) return;
    updateNote(shiftId, { ...outcome, inFlight: undefined });
    await sendNote(shiftId, senderId);
  }

  const flush = oneAtATime(async () => {
    const senderId = authorId;
    for (const shiftId of Object.keys(store.getState())) await sendNote(shiftId, senderId);
  });

  function edit(shiftId: string, text: string, shift?: NotedShift): void {
    updateNote(shiftId, { text, unsent: true, isRejected: undefined });
    if (shift) updateShift(shift);
    clearTimeout(sendTimer);
    sendTimer = setTimeout(() => void flush(), SEND_DEBOUNCE_MS);
  }

  return {
    store,
    flush,
    edit,

    /** Reads SQLite, because `store` is empty while the session is interrupted. */
    countUnsent(): number {
      const notes = Object.values(readStoredNotes(selectDataOwner(session.getState())?.id));
      // Emptying a rejected note is how the user discards it.
      return notes.filter((note) => note.unsent && !(note.isRejected && note.text === '')).length;
    },

    /** Ends a conflict with the `text` that the user chose. */
    resolveConflict(shiftId: string, text: string): void {
      const serverVersion = store.getState()[shiftId]?.rival?.version;
      if (serverVersion) updateNote(shiftId, { baseVersion: serverVersion, rival: undefined });
      edit(shiftId, text);
    },

    /** Fetches what the user wrote on other phones, and the current state of each note's shift. */
    async pull(): Promise<void> {
      const requesterId = authorId;
      const notes = await getNotes(api);
      if (requesterId !== authorId) return;
      for (const { shiftId, text, version, shift } of notes) {
        const local = store.getState()[shiftId];
        if (!local || (!local.unsent && local.baseVersion < version))
          updateNote(shiftId, { text, baseVersion: version });
        updateShift(shift);
      }
    },
  };
}
