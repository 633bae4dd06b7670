export const rosterErrors = {
  shift_outdated: [409, 'This shift has changed since you opened it'],
  shift_cancelled: [409, 'This shift was cancelled'],
  shift_duplicate: [409, 'This person already has exactly this shift'],
  shift_overlap: [409, 'This person is already on duty then'],
  note_conflict: [409, 'This note was changed on another phone'],
} as const;
