import type { Locale } from '@tanawub/shared/fields';
import type { Letter } from './mailer';
import { shiftLine, type ShiftFacts } from './shift-line';

/** One change to a member's own shifts: gained, lost, or moved when it has both sides. */
export interface OwnChange {
  was?: ShiftFacts;
  now?: ShiftFacts;
}

const en = {
  subject: 'Your shifts have changed',
  added: 'New:',
  removed: 'No longer yours:',
  changed: 'Changed:',
  before: 'Before:',
};

const wording: Record<Locale, typeof en> = {
  en,
  fr: {
    subject: 'Vos gardes ont changé',
    added: 'Nouvelle :',
    removed: 'Retirée :',
    changed: 'Modifiée :',
    before: 'Avant :',
  },
  ar: {
    subject: 'تغيّرت مناوباتك',
    added: 'جديدة:',
    removed: 'لم تعد لك:',
    changed: 'معدّلة:',
    before: 'سابقًا:',
  },
};

export function rosterLetter(changes: OwnChange[], locale: Locale): Letter {
  const words = wording[locale];
  const describe = ({ was, now }: OwnChange) =>
    [
      now && `${was ? words.changed : words.added} ${shiftLine(now, locale)}`,
      was && `${now ? words.before : words.removed} ${shiftLine(was, locale)}`,
    ]
      .filter(Boolean)
      .join('\n');
  return { subject: words.subject, paragraphs: changes.map(describe) };
}
