/**
 * Each event that the app creates has `tanawub-<owner>-<shift>-<copy>` in its notes. Unlike an
 * event id, it survives a reinstall and reaches the user's other phones.
 */
const MARKER = /tanawub-([0-9a-f]{8})-([0-9a-f-]{36})-([0-9a-z]{13})/g;

export interface Marker {
  shiftId: string;
  /** The copy token. It starts with the creation time, so the lowest token is the oldest event. */
  copy: string;
}

/** Distinguishes colleagues in a shared calendar without disclosing their ids. */
function hashUserId(userId: string): string {
  const words = userId.replaceAll('-', '').match(/.{8}/g) ?? [];
  const folded = [...words].reduce((hash, word) => hash ^ parseInt(word, 16), 0);
  return (folded >>> 0).toString(16).padStart(8, '0');
}

export function createCopyToken(now: string): string {
  const toBase36 = (value: number, length: number) => value.toString(36).padStart(length, '0');
  return toBase36(Date.parse(now), 9) + toBase36(Math.floor(Math.random() * 36 ** 4), 4);
}

/** Google's website converts notes to HTML, and inserts `<wbr>` into long words. */
const removeWordBreaks = (notes: string) => notes.replace(/<wbr\s*\/?>/g, '');

export const hasAnyMarker = (notes: string) => removeWordBreaks(notes).search(MARKER) >= 0;

export const removeMarkers = (notes: string) => removeWordBreaks(notes).replace(MARKER, '').trim();

/** Formats and parses the markers of one user. */
export function createMarkerCodec(userId: string) {
  const ownerHash = hashUserId(userId);
  return {
    append(notes: string, { shiftId, copy }: Marker): string {
      const marker = `tanawub-${ownerHash}-${shiftId}-${copy}`;
      return notes ? `${notes}\n\n${marker}` : marker;
    },
    parse(notes: string): Marker | undefined {
      for (const [, hash, shiftId, copy] of removeWordBreaks(notes).matchAll(MARKER)) {
        if (hash === ownerHash && shiftId && copy) return { shiftId, copy };
      }
      return undefined;
    },
  };
}
