import type { Locale } from '@tanawub/shared/fields';

const en = {
  before: 'Before:',
  now: 'Now:',
  swap: {
    give: 'You give:',
    take: 'You take:',
    yours: 'Your shift:',
    theirs: 'Their shift:',
    message: 'Message:',
    respond: 'Open Swaps in Tanawub to accept or decline.',
    swapped: 'The roster is up to date.',
    notSwapped: 'Nothing was swapped.',
    shift_changed: 'A shift changed after the request was made.',
    shift_started: 'The shift started before the request was answered.',
    member_left: 'One of you is no longer an active member of the group.',
  },
  offer: {
    shift: 'Offered shift:',
    respond: 'You are free then. The first to accept in Tanawub takes it.',
    taken: 'The shift is no longer yours. The roster is up to date.',
    reminder: 'The shift is still yours. The offer stays open until it starts.',
    shift_started: 'Nobody took the shift before it started. It is still yours.',
    shift_changed: 'The shift was changed, and is still yours. You can offer it again.',
    shift_cancelled: 'The shift was cancelled.',
    shift_reassigned: 'The shift went to someone else.',
    member_left: 'Your access to the roster has ended. Nobody took the shift.',
  },
  roster: {
    added: 'New:',
    removed: 'No longer yours:',
    changed: 'Changed:',
    fromDate: (date: string) => `from ${date}`,
  },
  group: 'Open Tanawub to see this group’s roster and documents. The shifts you hold stay yours.',
  account: {
    verified: 'Open Tanawub: your roster, swaps and member card are now available.',
    refused: 'The association did not find you in its register. If this is a mistake, contact it.',
    suspended: 'Contact the association to have it restored.',
    restored: 'You can use Tanawub again.',
  },
  card: {
    validUntil: 'Valid until:',
    reason: 'Reason:',
    show: 'Open Tanawub once with a connection. The Card tab then works offline.',
    requestAgain: 'You can request a new card in the Card tab.',
  },
  activity: {
    planned: 'It was planned for:',
    moved: 'You are still registered. If you cannot come, free your seat in Tanawub.',
    removed: 'Your registration is cancelled. You have nothing to do.',
  },
};

export const notificationTranslations: Record<Locale, typeof en> = {
  en,
  fr: {
    before: 'Avant :',
    now: 'Désormais :',
    swap: {
      give: 'Vous cédez :',
      take: 'Vous prenez :',
      yours: 'Votre garde :',
      theirs: 'Sa garde :',
      message: 'Message :',
      respond: 'Ouvrez Échanges dans Tanawub pour accepter ou refuser.',
      swapped: 'Le planning est à jour.',
      notSwapped: 'Aucune garde n’a été échangée.',
      shift_changed: 'Une garde a été modifiée après la demande.',
      shift_started: 'La garde a commencé avant toute réponse.',
      member_left: 'L’un de vous n’est plus membre actif du groupe.',
    },
    offer: {
      shift: 'Garde proposée :',
      respond:
        'Vous êtes libre à ce moment-là. Elle revient au premier qui l’accepte dans Tanawub.',
      taken: 'Cette garde n’est plus la vôtre. Le planning est à jour.',
      reminder:
        'Cette garde est toujours la vôtre. La proposition reste ouverte jusqu’à son début.',
      shift_started: 'Personne n’a pris la garde avant son début. Elle reste la vôtre.',
      shift_changed:
        'La garde a été modifiée et reste la vôtre. Vous pouvez la proposer à nouveau.',
      shift_cancelled: 'La garde a été annulée.',
      shift_reassigned: 'La garde est passée à quelqu’un d’autre.',
      member_left: 'Votre accès au planning a pris fin. Personne n’a pris la garde.',
    },
    roster: {
      added: 'Nouvelle :',
      removed: 'Retirée :',
      changed: 'Modifiée :',
      fromDate: (date) => `à partir du ${date}`,
    },
    group:
      'Ouvrez Tanawub pour voir le planning et les documents de ce groupe. Vous conservez les gardes qui vous sont déjà attribuées.',
    account: {
      verified:
        'Ouvrez Tanawub : vos gardes, vos échanges et votre carte de membre sont disponibles.',
      refused:
        'L’association ne vous a pas trouvé dans son registre. En cas d’erreur, contactez-la.',
      suspended: 'Contactez l’association pour le faire rétablir.',
      restored: 'Vous pouvez de nouveau utiliser Tanawub.',
    },
    card: {
      validUntil: 'Valable jusqu’au :',
      reason: 'Motif :',
      show: 'Ouvrez Tanawub une fois avec du réseau. L’onglet Carte fonctionne ensuite hors ligne.',
      requestAgain: 'Vous pouvez demander une nouvelle carte dans l’onglet Carte.',
    },
    activity: {
      planned: 'Elle était prévue le :',
      moved:
        'Votre inscription est maintenue. En cas d’empêchement, libérez votre place dans Tanawub.',
      removed: 'Votre inscription est annulée. Vous n’avez rien à faire.',
    },
  },
  ar: {
    before: 'سابقًا:',
    now: 'الآن:',
    swap: {
      give: 'تتنازل عن:',
      take: 'تأخذ:',
      yours: 'مناوبتك:',
      theirs: 'مناوبة الطرف الآخر:',
      message: 'الرسالة:',
      respond: 'افتح «التبادلات» في تطبيق تناوب للقبول أو الرفض.',
      swapped: 'تم تحديث جدول المناوبات.',
      notSwapped: 'لم يتم تبادل أي مناوبة.',
      shift_changed: 'تغيّرت إحدى المناوبتين بعد إرسال الطلب.',
      shift_started: 'بدأت المناوبة قبل الرد على الطلب.',
      member_left: 'أحدكما لم يعد عضوًا نشطًا في المجموعة.',
    },
    offer: {
      shift: 'المناوبة المعروضة:',
      respond: 'وقتك متاح حينها. يأخذها أول من يقبلها في تطبيق تناوب.',
      taken: 'لم تعد هذه المناوبة لك، وتم تحديث جدول المناوبات.',
      reminder: 'ما زالت المناوبة لك، ويبقى العرض مفتوحًا حتى بدايتها.',
      shift_started: 'لم يأخذ أحد المناوبة قبل بدايتها، وما زالت لك.',
      shift_changed: 'عُدّلت المناوبة وما زالت لك. يمكنك عرضها من جديد.',
      shift_cancelled: 'أُلغيت المناوبة.',
      shift_reassigned: 'انتقلت المناوبة إلى شخص آخر.',
      member_left: 'توقّف وصولك إلى جدول المناوبات، ولم يأخذ أحد المناوبة.',
    },
    roster: {
      added: 'جديدة:',
      removed: 'لم تعد لك:',
      changed: 'معدّلة:',
      fromDate: (date) => `ابتداءً من ${date}`,
    },
    group:
      'افتح تطبيق تناوب للاطلاع على جدول هذه المجموعة ووثائقها. المناوبات المسندة إليك تبقى لك.',
    account: {
      verified: 'افتح تطبيق تناوب: مناوباتك وتبادلاتك وبطاقة عضويتك متاحة الآن.',
      refused: 'لم تجد الجمعية اسمك في سجلها. إن كان في الأمر خطأ فتواصل معها.',
      suspended: 'تواصل مع الجمعية لإعادة تفعيله.',
      restored: 'يمكنك استعمال تطبيق تناوب من جديد.',
    },
    card: {
      validUntil: 'صالحة إلى غاية:',
      reason: 'السبب:',
      show: 'افتح تطبيق تناوب مرة واحدة وأنت متصل، وبعدها تعمل صفحة «البطاقة» دون اتصال.',
      requestAgain: 'يمكنك طلب بطاقة جديدة من صفحة «البطاقة».',
    },
    activity: {
      planned: 'كان مقرّرًا في:',
      moved: 'ما زال تسجيلك قائمًا. إن تعذّر عليك الحضور فألغِه من تطبيق تناوب.',
      removed: 'أُلغي تسجيلك، ولا يلزمك أي إجراء.',
    },
  },
};
