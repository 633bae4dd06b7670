export const rosterErrors = {
  shift_outdated: [409, 'This shift has changed since you opened it'],
  shift_cancelled: [409, 'This shift was cancelled'],
  note_conflict: [409, 'This note was changed on another phone'],
} as const;
