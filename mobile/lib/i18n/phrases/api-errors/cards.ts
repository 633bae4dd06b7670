import type { Phrases } from '../../phrase';

export const cardErrors = {
  card_open: {
    en: 'You already have a card or a request',
    fr: 'Vous avez déjà une carte ou une demande',
    ar: 'لديك بطاقة أو طلب من قبل',
  },
  card_decided: {
    en: 'This request has already been decided',
    fr: 'Cette demande a déjà été traitée',
    ar: 'سبق البتّ في هذا الطلب',
  },
} satisfies Phrases;
