import type { Locale } from '@tanawub/shared/fields';
import { formatNotificationTitle } from '@tanawub/shared/notification-titles';
import {
  getNotificationPath,
  type NotificationContent,
  type OwnShiftChange,
} from '@tanawub/shared/notifications';
import {
  formatFullDate,
  formatGroup,
  formatSchedule,
  formatShift,
  formatShortDate,
} from './format';
import type { Detail, EmailMessage, Paragraph } from './message';
import { notificationTranslations } from './notification-translations';

interface EmailBody {
  paragraphs: Paragraph[];
  /** Appended to the subject, so that mail about different shifts is told apart unopened. */
  subjectDate?: string;
}

function buildPanel(label: string, value: Detail['value'], isHighlighted = false): Paragraph {
  return { details: [{ label, value }], isHighlighted };
}

function buildComparison(
  before: Detail['value'],
  after: Detail['value'],
  locale: Locale,
): Paragraph[] {
  const texts = notificationTranslations[locale];
  return [buildPanel(texts.now, after, true), buildPanel(texts.before, before)];
}

function buildSwapBody(swap: NotificationContent<'swap'>, locale: Locale): EmailBody {
  const texts = notificationTranslations[locale].swap;
  const { step, gives, takes } = swap;
  const isOpen = step === 'pending' || step === 'reminder';
  const isVoid = !isOpen && step !== 'accepted';

  const paragraphs: Paragraph[] = [];
  if (gives)
    paragraphs.push(buildPanel(isVoid ? texts.yours : texts.give, formatShift(gives, locale)));
  if (takes)
    paragraphs.push(
      buildPanel(isVoid ? texts.theirs : texts.take, formatShift(takes, locale), !isVoid),
    );
  if (isOpen && swap.message) paragraphs.push(buildPanel(texts.message, swap.message));
  if (swap.expiryReason) paragraphs.push(texts[swap.expiryReason]);
  if (isOpen) paragraphs.push(texts.respond);
  else paragraphs.push(isVoid ? texts.notSwapped : texts.swapped);

  const requestedShift = swap.incoming ? takes : gives;
  return {
    paragraphs,
    subjectDate: requestedShift ? formatShortDate(requestedShift.date, locale) : undefined,
  };
}

function buildOfferBody(
  { shift, message }: NotificationContent<'offer'>,
  locale: Locale,
): EmailBody {
  const texts = notificationTranslations[locale];
  const paragraphs = [buildPanel(texts.offer.shift, formatShift(shift, locale), true)];
  if (message) paragraphs.push(buildPanel(texts.swap.message, message));
  paragraphs.push(texts.offer.respond);
  return { paragraphs, subjectDate: formatShortDate(shift.date, locale) };
}

function buildOwnOfferBody(
  { shift, event, expiryReason }: NotificationContent<'own_offer'>,
  locale: Locale,
): EmailBody {
  const texts = notificationTranslations[locale].offer;
  const paragraphs = [buildPanel(texts.shift, formatShift(shift, locale))];
  if (expiryReason) paragraphs.push(texts[expiryReason]);
  if (event !== 'expired') paragraphs.push(texts[event]);
  return { paragraphs, subjectDate: formatShortDate(shift.date, locale) };
}

function buildRosterBody(changes: OwnShiftChange[], locale: Locale): EmailBody {
  const { roster: texts, before: beforeLabel } = notificationTranslations[locale];
  const paragraphs = changes.map(({ before, after }) => {
    const details: Detail[] = [];
    if (after)
      details.push({
        label: before ? texts.changed : texts.added,
        value: formatShift(after, locale),
      });
    if (before)
      details.push({
        label: after ? beforeLabel : texts.removed,
        value: formatShift(before, locale),
      });
    return { details, isHighlighted: after !== null };
  });

  const [firstDate] = changes.flatMap(({ before, after }) => (after ?? before)?.date ?? []).sort();
  const date = firstDate && formatShortDate(firstDate, locale);
  return { paragraphs, subjectDate: date && changes.length > 1 ? texts.fromDate(date) : date };
}

function buildCardBody(card: NotificationContent<'card'>, locale: Locale): EmailBody {
  const texts = notificationTranslations[locale].card;
  const paragraphs: Paragraph[] = [];
  if (card.validUntil)
    paragraphs.push(buildPanel(texts.validUntil, formatFullDate(card.validUntil, locale), true));
  if (card.rejectReason) paragraphs.push(buildPanel(texts.reason, card.rejectReason));
  paragraphs.push(card.status === 'active' ? texts.show : texts.requestAgain);
  return { paragraphs };
}

function buildActivityBody(
  { before, after }: NotificationContent<'activity'>,
  locale: Locale,
): EmailBody {
  const texts = notificationTranslations[locale].activity;
  const previousSchedule = formatSchedule(before, locale);
  return {
    paragraphs: after
      ? [...buildComparison(previousSchedule, formatSchedule(after, locale), locale), texts.moved]
      : [buildPanel(texts.planned, previousSchedule), texts.removed],
    subjectDate: formatShortDate((after ?? before).date, locale),
  };
}

function buildBody(content: NotificationContent, locale: Locale): EmailBody {
  const texts = notificationTranslations[locale];
  switch (content.type) {
    case 'swap':
      return buildSwapBody(content, locale);
    case 'offer':
      return buildOfferBody(content, locale);
    case 'own_offer':
      return buildOwnOfferBody(content, locale);
    case 'roster':
      return buildRosterBody(content.changes, locale);
    case 'group': {
      const panels = buildComparison(
        formatGroup(content.before),
        formatGroup(content.after),
        locale,
      );
      return { paragraphs: [...panels, texts.group] };
    }
    case 'account':
      return { paragraphs: [texts.account[content.event]] };
    case 'card':
      return buildCardBody(content, locale);
    case 'activity':
      return buildActivityBody(content, locale);
  }
}

export function buildNotificationEmail(content: NotificationContent, locale: Locale): EmailMessage {
  const heading = formatNotificationTitle(content, locale);
  const { paragraphs, subjectDate } = buildBody(content, locale);
  return {
    subject: subjectDate ? `${heading} · ${subjectDate}` : heading,
    heading,
    paragraphs,
    appPath: getNotificationPath(content),
  };
}
