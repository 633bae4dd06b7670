export const cardErrors = {
  card_open: [409, 'You already have a card or a request'],
  card_decided: [409, 'This request has already been decided'],
} as const;
