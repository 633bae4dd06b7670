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
  unknown_card: {
    en: 'This request was withdrawn',
    fr: 'Cette demande a été retirée',
    ar: 'تم سحب هذا الطلب',
  },
  card_not_renewable: {
    en: 'This card cannot be renewed',
    fr: 'Cette carte ne peut pas être renouvelée',
    ar: 'لا يمكن تجديد هذه البطاقة',
  },
} satisfies Phrases;
