export const swapErrors = {
  not_your_shift: [403, 'You can only offer your own shifts'],
  not_their_shift: [409, 'The return shift is not this colleague’s'],
  other_group: [409, 'Both people and both shifts must be in one group'],
  colleague_unavailable: [409, 'Choose a colleague of your group who has an active account'],
  shift_started: [409, 'Only future shifts can be swapped'],
  after_your_rotation: [409, 'This shift is after your last month in this group'],
  after_their_rotation: [409, 'This shift is after this colleague’s last month in the group'],
  shift_held: [409, '{{name}}’s shift is already in a pending request'],
  shift_changed: [409, 'Shift changed, request expired'],
  swap_expired: [409, 'This request has expired'],
  swap_closed: [409, 'This request has already been answered or cancelled'],
  not_your_answer: [403, 'This step is for the other person to take'],
} as const;
