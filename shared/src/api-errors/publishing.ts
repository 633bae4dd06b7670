export const publishingErrors = {
  gallery_empty: [422, 'A gallery needs at least one image'],
  full: [409, 'Full'],
  activity_started: [409, 'This activity has started'],
  capacity_too_low: [409, '{{taken}} seats are already taken'],
  activity_in_past: [422, 'This date and time have passed'],
  item_changed: [409, 'Another officer changed this since you loaded it'],
} as const;
