import type { Locale } from '@tanawub/shared/fields';

interface PrivacyTranslation {
  title: string;
  summary: string;
  sections: { heading: string; items: string[] }[];
  contactHeading: string;
}

export const privacyTranslations: Record<Locale, PrivacyTranslation> = {
  en: {
    title: 'Privacy',
    summary:
      'Tanawub runs on the association’s own server. No data is sold, and there is no advertising.',
    sections: [
      {
        heading: 'What is stored, and who sees it',
        items: [
          'Your account: e-mail address, hashed password or Apple identifier, profile and settings. Officers see your address and profile.',
          'Your member record: name, status, group and member number. Officers manage it. Your group sees your name and shifts.',
          'How roster files spell your name, and who first and previously held each shift. Officers can export each month’s shifts and hours.',
          'When each of your sign-ins was last used. One ends after 90 days unused.',
          'Your swap requests and their messages, which the app shows to you and the colleague concerned. A shift that you offer, and its message, are shown to everyone on that roster. If you have a namesake there, they also see your status and member number.',
          'Your notifications, for 90 days or until you delete your account.',
          'Your shift notes, which the app shows only to you. Whoever runs the server can read its database, so write no patient data in them.',
          'Your card, its photo and your activity registrations, which officers see.',
          'On your phone: a copy of your roster, notes, card and downloads for offline use. Signing out removes it.',
        ],
      },
      {
        heading: 'Other parties',
        items: [
          'Codes and notifications travel through the association’s e-mail provider.',
          'If you turn calendar sync on, the dates, hours and places of your shifts go into the calendar that you choose, which your phone may sync with Google or Apple. Your notes never do.',
          'If you sign in with Apple, Apple knows that you use Tanawub.',
          'On Android, the officers’ scanner uses Google’s ML Kit, which sends usage statistics to Google. The images are read on the phone.',
        ],
      },
      {
        heading: 'Deleting your account',
        items: [
          'In the app, open Settings, then Delete account. If you no longer have the app, write to the association from your account’s address.',
          'Your account, notes, registrations, swap messages and card photo are erased at once. Your card is revoked and your pending swaps are cancelled. Backups hold a copy until the association replaces them.',
          'An anonymous fingerprint of each sign-in stays, so that your other phones erase their copy when they next reach the server.',
          'Your member record and its shifts stay, because they are the association’s register and the service’s roster. If your account was suspended, the record says so.',
        ],
      },
    ],
    contactHeading: 'Contact',
  },
  fr: {
    title: 'Confidentialité',
    summary:
      'Tanawub fonctionne sur le serveur de l’association. Aucune donnée n’est vendue et il n’y a aucune publicité.',
    sections: [
      {
        heading: 'Ce qui est conservé, et qui le voit',
        items: [
          'Votre compte : adresse e-mail, mot de passe haché ou identifiant Apple, profil et réglages. Le bureau voit votre adresse et votre profil.',
          'Votre fiche de membre : nom, statut, groupe et numéro de membre. Le bureau la gère. Votre groupe voit votre nom et vos gardes.',
          'Les graphies de votre nom dans les plannings importés, ainsi que le titulaire initial et le titulaire précédent de chaque garde. Le bureau peut exporter les gardes et les heures de chaque mois.',
          'La date de dernière utilisation de chacune de vos sessions. Une session expire après 90 jours d’inactivité.',
          'Vos demandes d’échange et leurs messages, que l’application montre à vous et au collègue concerné. Une garde que vous proposez au groupe et son message sont visibles de toutes les personnes du planning. Si vous y avez un homonyme, elles voient aussi votre statut et votre numéro de membre.',
          'Vos notifications, pendant 90 jours ou jusqu’à la suppression de votre compte.',
          'Vos notes de garde, que l’application ne montre qu’à vous. La personne qui administre le serveur peut lire sa base de données : n’y inscrivez aucune donnée de patient.',
          'Votre carte, sa photo et vos inscriptions aux activités, que le bureau voit.',
          'Sur votre téléphone : une copie de vos gardes, notes, carte et téléchargements, pour l’usage hors ligne. La déconnexion l’efface.',
        ],
      },
      {
        heading: 'Tiers',
        items: [
          'Les codes et les notifications passent par le fournisseur de messagerie de l’association.',
          'Si vous activez la synchronisation, les dates, horaires et lieux de vos gardes vont dans l’agenda choisi, que votre téléphone peut synchroniser avec Google ou Apple. Vos notes n’y vont jamais.',
          'Si vous vous connectez avec Apple, Apple sait que vous utilisez Tanawub.',
          'Sur Android, le scanner du bureau utilise ML Kit de Google, qui envoie des statistiques d’utilisation à Google. Les images sont lues sur le téléphone.',
        ],
      },
      {
        heading: 'Supprimer votre compte',
        items: [
          'Dans l’application, ouvrez Réglages, puis Supprimer le compte. Si vous n’avez plus l’application, écrivez à l’association depuis l’adresse de votre compte.',
          'Votre compte, vos notes, vos inscriptions, vos messages d’échange et la photo de votre carte sont effacés aussitôt. Votre carte est révoquée et vos échanges en attente sont annulés. Les sauvegardes en gardent une copie jusqu’à leur remplacement.',
          'Une empreinte anonyme de chaque session est conservée, afin que vos autres téléphones effacent leur copie dès qu’ils joignent le serveur.',
          'Votre fiche de membre et ses gardes restent, car elles forment le registre de l’association et le planning du service. Si votre compte était suspendu, la fiche l’indique.',
        ],
      },
    ],
    contactHeading: 'Contact',
  },
  ar: {
    title: 'الخصوصية',
    summary: 'يعمل تطبيق تناوب على خادم الجمعية نفسها. لا تُباع أي بيانات ولا توجد أي إعلانات.',
    sections: [
      {
        heading: 'ما يُحفظ ومن يطّلع عليه',
        items: [
          'حسابك: البريد الإلكتروني، وبصمة كلمة المرور أو معرّف Apple، والملف الشخصي والإعدادات. يطّلع المكتب على بريدك وملفك.',
          'سجل عضويتك: الاسم والصفة والمجموعة ورقم العضوية. يديره المكتب، وترى مجموعتك اسمك ومناوباتك.',
          'صيغ كتابة اسمك في الجداول المستوردة، ومن كُلّف بكل مناوبة أولًا ومن كانت له قبل صاحبها الحالي. يمكن للمكتب تصدير مناوبات كل شهر وساعاتها.',
          'تاريخ آخر استعمال لكل جلسة من جلساتك. تنتهي الجلسة بعد 90 يومًا دون استعمال.',
          'طلبات التبادل ورسائلها، ويعرضها التطبيق لك وللزميل المعني. أما المناوبة التي تعرضها على المجموعة ورسالتها فيراها كل من في جدولها. وإن كان فيه من يحمل اسمك نفسه، ظهرت لهم أيضًا صفتك ورقم عضويتك.',
          'إشعاراتك، لمدة 90 يومًا أو إلى حين حذف حسابك.',
          'ملاحظات مناوباتك، ولا يعرضها التطبيق إلا لك. يستطيع من يدير الخادم قراءة قاعدة بياناته، فلا تكتب فيها بيانات المرضى.',
          'بطاقتك وصورتها وتسجيلاتك في الأنشطة، ويطّلع عليها المكتب.',
          'على هاتفك: نسخة من مناوباتك وملاحظاتك وبطاقتك وتنزيلاتك للاستعمال دون اتصال. تُمحى عند تسجيل الخروج.',
        ],
      },
      {
        heading: 'أطراف أخرى',
        items: [
          'تمرّ الرموز والإشعارات عبر مزوّد البريد الإلكتروني للجمعية.',
          'إن فعّلت مزامنة التقويم تُنسخ تواريخ مناوباتك وساعاتها وأماكنها إلى التقويم الذي تختاره، وقد يزامنه هاتفك مع Google أو Apple. لا تُنسخ ملاحظاتك أبدًا.',
          'إن سجّلت الدخول عبر Apple فستعلم Apple أنك تستعمل تطبيق تناوب.',
          'على أندرويد يستعمل ماسح المكتب مكتبة ML Kit من Google، وهي ترسل إحصاءات استعمال إلى Google. تُقرأ الصور على الهاتف.',
        ],
      },
      {
        heading: 'حذف حسابك',
        items: [
          'افتح «الإعدادات» في التطبيق ثم «حذف الحساب». إن لم يعد التطبيق لديك فراسل الجمعية من بريد حسابك.',
          'يُمحى فورًا حسابك وملاحظاتك وتسجيلاتك ورسائل التبادل وصورة بطاقتك، وتُسحب بطاقتك وتُلغى تبادلاتك المعلّقة. تبقى نسخة في النسخ الاحتياطية إلى أن تستبدلها الجمعية.',
          'تبقى لكل جلسة بصمة لا تدلّ على هويتك، لتمحو هواتفك الأخرى نسختها عند أول اتصال بالخادم.',
          'يبقى سجل عضويتك ومناوباته، لأنهما جزء من سجل الجمعية وجدول القسم. وإن كان حسابك موقوفًا بقي ذلك مدوَّنًا في السجل.',
        ],
      },
    ],
    contactHeading: 'للتواصل',
  },
};
