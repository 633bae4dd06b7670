import type { User } from '@tanawub/shared/accounts';
import type { Locale } from '@tanawub/shared/fields';
import { formatSwapHeadline } from '@tanawub/shared/swap-headlines';
import { sideOf, type Swap, type SwapStatus } from '@tanawub/shared/swaps';
import type { Letter } from './mailer';
import { shiftLine } from './shift-line';

const en = {
  give: 'You give:',
  take: 'You take:',
  yours: 'Your shift:',
  theirs: 'Their shift:',
  message: 'Message:',
  answer: 'Open Swaps in Tanawub to accept or decline.',
  done: 'The roster is up to date.',
  nothing: 'Nothing was swapped.',
  shift_changed: 'A shift changed after the request was made.',
  shift_started: 'The shift started before the request was answered.',
  member_left: 'One of you is no longer an active member of the group.',
};

const wording: Record<Locale, typeof en> = {
  en,
  fr: {
    give: 'Vous cédez :',
    take: 'Vous prenez :',
    yours: 'Votre garde :',
    theirs: 'Sa garde :',
    message: 'Message :',
    answer: 'Ouvrez Échanges dans Tanawub pour accepter ou refuser.',
    done: 'Le planning est à jour.',
    nothing: 'Aucune garde n’a été échangée.',
    shift_changed: 'Une garde a été modifiée après la demande.',
    shift_started: 'La garde a commencé avant toute réponse.',
    member_left: 'L’un de vous n’est plus membre actif du groupe.',
  },
  ar: {
    give: 'تسلّم:',
    take: 'تستلم:',
    yours: 'مناوبتك:',
    theirs: 'مناوبة الطرف الآخر:',
    message: 'الرسالة:',
    answer: 'افتح «التبادلات» في تناوب للقبول أو الرفض.',
    done: 'تم تحديث جدول المناوبات.',
    nothing: 'لم يتم تبادل أي مناوبة.',
    shift_changed: 'تغيّرت إحدى المناوبتين بعد إرسال الطلب.',
    shift_started: 'بدأت المناوبة قبل الرد على الطلب.',
    member_left: 'أحدكما لم يعد عضوًا نشطًا في المجموعة.',
  },
};

export function swapLetter(swap: Swap, step: SwapStatus, reader: User): Letter {
  const words = wording[reader.locale];
  const { gives, takes } = sideOf(swap, reader.id);
  const stands = step === 'pending' || step === 'accepted';
  const paragraphs = [
    gives && `${stands ? words.give : words.yours} ${shiftLine(gives, reader.locale)}`,
    takes && `${stands ? words.take : words.theirs} ${shiftLine(takes, reader.locale)}`,
    step === 'pending' && swap.message && `${words.message} ${swap.message}`,
    step === 'pending' && words.answer,
    step === 'accepted' && words.done,
    step === 'expired' && swap.expiryReason && words[swap.expiryReason],
    !stands && words.nothing,
  ];
  return {
    subject: formatSwapHeadline(swap, step, reader),
    paragraphs: paragraphs.flatMap((paragraph) => paragraph || []),
  };
}
