export const cardErrors = {
  card_open: [409, 'You already have a card or a request'],
  card_decided: [409, 'This request has already been decided'],
  unknown_card: [404, 'This request was withdrawn, or does not exist'],
  card_not_renewable: [409, 'Only your latest card can be renewed, once it has expired'],
} as const;
