/**
 * Each event that the app makes carries `tanawub-<owner>-<shift>-<copy>` in its notes. It survives
 * a reinstall and reaches the user's other phones, which an event's id does not.
 */
const MARKER = /tanawub-([0-9a-f]{8})-([0-9a-f-]{36})-([0-9a-z]{13})/g;

export interface Marker {
  shiftId: string;
  /** Starts with the creation time, so that every phone agrees on which copy is the oldest. */
  copy: string;
}

/** Tells colleagues apart in a shared calendar, without putting their ids there. */
function ownerHash(userId: string): string {
  const words = userId.replaceAll('-', '').match(/.{8}/g) ?? [];
  const folded = [...words].reduce((hash, word) => hash ^ parseInt(word, 16), 0);
  return (folded >>> 0).toString(16).padStart(8, '0');
}

export function newCopyToken(now: string): string {
  const base36 = (value: number, length: number) => value.toString(36).padStart(length, '0');
  return base36(Date.parse(now), 9) + base36(Math.floor(Math.random() * 36 ** 4), 4);
}

// Google's website turns notes into HTML, and breaks long words.
const markersIn = (notes: string) => [...notes.replace(/<wbr\s*\/?>/g, '').matchAll(MARKER)];

export const hasAnyMarker = (notes: string) => markersIn(notes).length > 0;

export function markersOf(userId: string) {
  const owner = ownerHash(userId);
  return {
    write: ({ shiftId, copy }: Marker) => `tanawub-${owner}-${shiftId}-${copy}`,
    read(notes: string): Marker | undefined {
      for (const [, hash, shiftId, copy] of markersIn(notes)) {
        if (hash === owner && shiftId && copy) return { shiftId, copy };
      }
      return undefined;
    },
  };
}
