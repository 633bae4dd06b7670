import { createStore } from 'zustand/vanilla';
import { isApiError } from '@tanawub/shared/api-errors';
import { note as serverNote, type Note } from '@tanawub/shared/roster';
import { getNotes, saveNote } from '../api/roster';
import type { Core } from '../core';
import { oneAtATime } from '../one-at-a-time';
import { followUser, selectDataOwner } from '../stores/session';
import { createKeyValueStore } from './key-value-store';

const PAUSE_BEFORE_SENDING = 700;

interface LocalNote {
  text: string;
  /** The server's version that this text grew from. */
  baseVersion: number;
  unsent: boolean;
  /** Sent with no answer yet. It is sent again first, so that our own write is never a conflict. */
  inFlight?: string;
  /** What another phone wrote meanwhile. Nothing is sent until the user has chosen. */
  rival?: Pick<Note, 'text' | 'version'>;
}

/** The signed-in user's notes: written to SQLite as they are typed, and sent when possible. */
export function createNoteQueue({ api, db, session }: Core) {
  const store = createStore<Record<string, LocalNote>>(() => ({}));
  let authorId: string | undefined;
  let pause: ReturnType<typeof setTimeout> | undefined;

  followUser(session, (userId) => {
    authorId = userId;
    clearTimeout(pause);
    store.setState(
      userId ? createKeyValueStore(db, `notes:${userId}`).readAll<LocalNote>() : {},
      true,
    );
  });

  function change(shiftId: string, changes: Partial<LocalNote>): void {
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

  async function send(shiftId: string, sender: string | undefined): Promise<void> {
    const note = store.getState()[shiftId];
    if (sender !== authorId || !note?.unsent || note.rival) return;
    const text = note.inFlight ?? note.text;
    change(shiftId, { inFlight: text });
    try {
      const { version } = await saveNote(api, shiftId, { text, baseVersion: note.baseVersion });
      if (sender !== authorId) return;
      const typedSince = store.getState()[shiftId]?.text !== text;
      change(shiftId, { baseVersion: version, unsent: typedSince, inFlight: undefined });
      await send(shiftId, sender);
    } catch (error) {
      // Any other failure leaves the note queued.
      if (sender !== authorId || !isApiError(error, 'note_conflict')) return;
      change(shiftId, { rival: serverNote.parse(error.details?.note), inFlight: undefined });
    }
  }

  const flush = oneAtATime(async () => {
    const sender = authorId;
    for (const shiftId of Object.keys(store.getState())) await send(shiftId, sender);
  });

  function edit(shiftId: string, text: string): void {
    change(shiftId, { text, unsent: true });
    clearTimeout(pause);
    pause = setTimeout(() => void flush(), PAUSE_BEFORE_SENDING);
  }

  return {
    store,
    flush,
    edit,

    /** Reads SQLite, because `store` is empty while the session is interrupted. */
    countUnsent(): number {
      const owner = selectDataOwner(session.getState());
      const notes = owner ? createKeyValueStore(db, `notes:${owner.id}`).readAll<LocalNote>() : {};
      return Object.values(notes).filter((note) => note.unsent).length;
    },

    /** Ends a conflict with the text that the user chose. */
    settle(shiftId: string, text: string): void {
      const rival = store.getState()[shiftId]?.rival;
      if (rival) change(shiftId, { baseVersion: rival.version, rival: undefined });
      edit(shiftId, text);
    },

    /** Takes in what the user wrote on other phones. */
    async pull(): Promise<void> {
      const reader = authorId;
      const notes = await getNotes(api);
      if (reader !== authorId) return;
      for (const { shiftId, text, version } of notes) {
        const local = store.getState()[shiftId];
        if (!local || (!local.unsent && local.baseVersion < version))
          change(shiftId, { text, baseVersion: version });
      }
    },
  };
}
