import type { RefusalCode } from '@tanawub/shared/refusals';
import type { Phrases } from '../phrase';

export const refusal = {
  invalid_input: {
    en: 'Something in the request is not valid. Check it and try again.',
    fr: 'Un élément de la demande n’est pas valide. Vérifiez et réessayez.',
    ar: 'في الطلب قيمة غير صالحة. تحقّق ثم أعد المحاولة.',
  },
  signed_out: {
    en: 'Sign in to continue',
    fr: 'Connectez-vous pour continuer',
    ar: 'سجّل الدخول للمتابعة',
  },
  members_only: {
    en: 'Only verified members can do this',
    fr: 'Action réservée aux membres vérifiés',
    ar: 'هذا الإجراء للأعضاء الموثّقين فقط',
  },
  officers_only: {
    en: 'Only officers can do this',
    fr: 'Action réservée au bureau',
    ar: 'هذا الإجراء لأعضاء المكتب فقط',
  },
  not_found: {
    en: 'This no longer exists',
    fr: 'Cet élément n’existe plus',
    ar: 'هذا العنصر لم يعد موجودًا',
  },
  id_taken: {
    en: 'Close this form and start again',
    fr: 'Fermez ce formulaire et recommencez',
    ar: 'أغلق هذا النموذج وابدأ من جديد',
  },
  too_large: {
    en: 'This is too large to send',
    fr: 'L’envoi est trop volumineux',
    ar: 'الحجم أكبر من المسموح به',
  },
  too_many_requests: {
    en: 'Too many attempts. Try again in a few minutes.',
    fr: 'Trop de tentatives. Réessayez dans quelques minutes.',
    ar: 'محاولات كثيرة. أعد المحاولة بعد دقائق.',
  },
  wrong_credentials: {
    en: 'Wrong e-mail address or password',
    fr: 'Adresse e-mail ou mot de passe incorrect',
    ar: 'البريد الإلكتروني أو كلمة المرور غير صحيحة',
  },
  email_taken: {
    en: 'This address already has an account. Sign in instead.',
    fr: 'Cette adresse a déjà un compte. Connectez-vous.',
    ar: 'لهذا البريد حساب من قبل. سجّل الدخول.',
  },
  email_already_confirmed: {
    en: 'This address is already confirmed',
    fr: 'Cette adresse est déjà confirmée',
    ar: 'تم تأكيد هذا البريد من قبل',
  },
  wrong_code: {
    en: 'This code is wrong or has expired',
    fr: 'Ce code est incorrect ou a expiré',
    ar: 'الرمز غير صحيح أو انتهت صلاحيته',
  },
  profile_locked: {
    en: 'Ask an officer to change a verified profile',
    fr: 'Demandez au bureau de modifier un profil vérifié',
    ar: 'اطلب من المكتب تعديل الملف الموثّق',
  },
  unknown_group: {
    en: 'This group does not exist',
    fr: 'Ce groupe n’existe pas',
    ar: 'هذه المجموعة غير موجودة',
  },
  unknown_member: {
    en: 'This member record does not exist',
    fr: 'Cette fiche de membre n’existe pas',
    ar: 'سجل العضوية هذا غير موجود',
  },
  number_taken: {
    en: 'Another member has this number',
    fr: 'Un autre membre a déjà ce numéro',
    ar: 'هذا الرقم لعضو آخر',
  },
  email_unconfirmed: {
    en: 'This account has not confirmed its address',
    fr: 'Ce compte n’a pas confirmé son adresse',
    ar: 'لم يؤكّد هذا الحساب بريده',
  },
  account_already_linked: {
    en: 'This account is already linked to a member record',
    fr: 'Ce compte est déjà relié à une fiche',
    ar: 'هذا الحساب مرتبط بسجل عضوية من قبل',
  },
  member_already_linked: {
    en: 'This member record already has an account',
    fr: 'Cette fiche a déjà un compte',
    ar: 'لهذا السجل حساب من قبل',
  },
  shift_outdated: {
    en: 'This shift has changed since you opened it. Open it again.',
    fr: 'Cette garde a changé depuis son ouverture. Rouvrez-la.',
    ar: 'تغيّرت هذه المناوبة منذ فتحتها. افتحها من جديد.',
  },
  shift_cancelled: {
    en: 'This shift was cancelled',
    fr: 'Cette garde a été annulée',
    ar: 'أُلغيت هذه المناوبة',
  },
  note_conflict: {
    en: 'This note was changed on another phone',
    fr: 'Cette note a été modifiée sur un autre téléphone',
    ar: 'عُدّلت هذه الملاحظة على هاتف آخر',
  },
  not_your_shift: {
    en: 'This shift is no longer yours',
    fr: 'Cette garde n’est plus la vôtre',
    ar: 'لم تعد هذه المناوبة لك',
  },
  not_their_shift: {
    en: 'The return shift is no longer this colleague’s',
    fr: 'La garde en retour n’est plus celle de ce collègue',
    ar: 'لم تعد المناوبة المقابلة لهذا الزميل',
  },
  other_group: {
    en: 'Both people and both shifts must be in one group',
    fr: 'Les deux personnes et les deux gardes doivent être du même groupe',
    ar: 'يجب أن يكون الطرفان والمناوبتان في مجموعة واحدة',
  },
  colleague_unavailable: {
    en: 'Choose a colleague of your group who has an active account',
    fr: 'Choisissez un collègue de votre groupe au compte actif',
    ar: 'اختر زميلًا من مجموعتك لديه حساب نشط',
  },
  shift_started: {
    en: 'Only future shifts can be swapped',
    fr: 'Seules les gardes à venir peuvent être échangées',
    ar: 'لا يمكن تبادل إلا المناوبات القادمة',
  },
  shift_held: {
    en: 'This shift is already in a pending request',
    fr: 'Cette garde fait déjà l’objet d’une demande',
    ar: 'هذه المناوبة ضمن طلب معلّق',
  },
  shift_changed: {
    en: 'Shift changed, request expired',
    fr: 'Garde modifiée, demande expirée',
    ar: 'تغيّرت المناوبة وانتهت صلاحية الطلب',
  },
  swap_expired: {
    en: 'This request has expired',
    fr: 'Cette demande a expiré',
    ar: 'انتهت صلاحية هذا الطلب',
  },
  swap_closed: {
    en: 'This request has already been answered or cancelled',
    fr: 'Cette demande a déjà été traitée ou annulée',
    ar: 'سبق الرد على هذا الطلب أو إلغاؤه',
  },
  not_your_answer: {
    en: 'This step is for the other person to take',
    fr: 'Cette action revient à l’autre personne',
    ar: 'هذا الإجراء يخصّ الطرف الآخر',
  },
  file_missing: {
    en: 'Choose a file first',
    fr: 'Choisissez d’abord un fichier',
    ar: 'اختر ملفًا أولًا',
  },
  file_too_large: {
    en: 'The file is over 2 MB. Split it by month.',
    fr: 'Le fichier dépasse 2 Mo. Découpez-le par mois.',
    ar: 'يتجاوز الملف 2 ميغابايت. قسّمه حسب الشهر.',
  },
  file_too_long: {
    en: 'The file has over 10,000 rows. Split it by month.',
    fr: 'Le fichier dépasse 10 000 lignes. Découpez-le par mois.',
    ar: 'يتجاوز الملف 10000 سطر. قسّمه حسب الشهر.',
  },
  file_is_workbook: {
    en: 'This is a workbook, not a CSV file. In Excel, use Save as, then CSV UTF-8.',
    fr: 'C’est un classeur, pas un fichier CSV. Dans Excel : Enregistrer sous, puis CSV UTF-8.',
    ar: 'هذا مصنّف وليس ملف CSV. في Excel اختر «حفظ باسم» ثم CSV UTF-8.',
  },
  file_not_utf8: {
    en: 'The file is not UTF-8 text, so names would be garbled. In Excel, use Save as, then CSV UTF-8.',
    fr: 'Le fichier n’est pas en UTF-8 : les noms seraient déformés. Dans Excel : Enregistrer sous, puis CSV UTF-8.',
    ar: 'الملف ليس بترميز UTF-8، لذا ستتشوّه الأسماء. في Excel اختر «حفظ باسم» ثم CSV UTF-8.',
  },
  row_too_wide: {
    en: 'Line {{line}} has more cells than the header. Put quotes around text that holds a comma or a semicolon.',
    fr: 'La ligne {{line}} a plus de cellules que l’en-tête. Mettez entre guillemets le texte qui contient une virgule ou un point-virgule.',
    ar: 'في السطر {{line}} خلايا أكثر من العناوين. ضع بين علامتي اقتباس كل نص يحتوي على فاصلة.',
  },
  file_empty: {
    en: 'The file holds no shift. Add one row per shift under the header.',
    fr: 'Le fichier ne contient aucune garde. Ajoutez une ligne par garde sous l’en-tête.',
    ar: 'لا يحتوي الملف على أي مناوبة. أضف سطرًا لكل مناوبة تحت العناوين.',
  },
  file_bad_quote: {
    en: 'A quotation mark near line {{line}} is not closed. Close or remove it.',
    fr: 'Un guillemet n’est pas refermé vers la ligne {{line}}. Fermez-le ou retirez-le.',
    ar: 'توجد علامة اقتباس غير مغلقة قرب السطر {{line}}. أغلقها أو احذفها.',
  },
  columns_missing: {
    en: 'Missing columns: {{columns}}. Write one shift per row, not a grid, as in the example below.',
    fr: 'Colonnes manquantes : {{columns}}. Écrivez une garde par ligne, pas une grille, comme dans l’exemple ci-dessous.',
    ar: 'أعمدة ناقصة: {{columns}}. اكتب مناوبة واحدة في كل سطر، لا على شكل شبكة، كما في المثال أدناه.',
  },
  columns_ambiguous: {
    en: 'The columns “{{first}}” and “{{second}}” mean the same. Keep one of them.',
    fr: 'Les colonnes « {{first}} » et « {{second}} » ont le même sens. Gardez-en une seule.',
    ar: 'للعمودين «{{first}}» و«{{second}}» المعنى نفسه. أبقِ أحدهما.',
  },
  import_unresolved: {
    en: 'Resolve every flagged row before importing',
    fr: 'Résolvez toutes les lignes signalées avant d’importer',
    ar: 'عالج كل الأسطر المشار إليها قبل الاستيراد',
  },
  import_outdated: {
    en: 'The roster has changed since this preview. Check the new one.',
    fr: 'Le planning a changé depuis cet aperçu. Vérifiez le nouveau.',
    ar: 'تغيّر الجدول منذ هذه المعاينة. راجع المعاينة الجديدة.',
  },
  not_jpeg: {
    en: 'This image could not be read. Choose another.',
    fr: 'Cette image est illisible. Choisissez-en une autre.',
    ar: 'تعذّرت قراءة هذه الصورة. اختر غيرها.',
  },
  image_too_large: {
    en: 'The image is over 5 MB',
    fr: 'L’image dépasse 5 Mo',
    ar: 'تتجاوز الصورة 5 ميغابايت',
  },
  not_a_document: {
    en: 'A document must be a PDF or a JPEG',
    fr: 'Un document doit être un PDF ou un JPEG',
    ar: 'يجب أن تكون الوثيقة بصيغة PDF أو JPEG',
  },
  document_too_large: {
    en: 'The document is over 25 MB',
    fr: 'Le document dépasse 25 Mo',
    ar: 'تتجاوز الوثيقة 25 ميغابايت',
  },
  unknown_media: {
    en: 'The file was not found. Choose it again.',
    fr: 'Le fichier est introuvable. Choisissez-le à nouveau.',
    ar: 'لم يُعثر على الملف. اختره من جديد.',
  },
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
  gallery_empty: {
    en: 'An album needs at least one image',
    fr: 'Un album demande au moins une image',
    ar: 'يحتاج الألبوم إلى صورة واحدة على الأقل',
  },
  full: { en: 'Full', fr: 'Complet', ar: 'اكتمل العدد' },
  activity_started: {
    en: 'This activity has started',
    fr: 'Cette activité a commencé',
    ar: 'بدأ هذا النشاط',
  },
  capacity_too_low: {
    en: 'There cannot be fewer seats than the {{taken}} already taken',
    fr: 'Il ne peut y avoir moins de places que les {{taken}} déjà prises',
    ar: 'لا يمكن أن يقل عدد المقاعد عن المحجوز منها: {{taken}}',
  },
  apple_disabled: {
    en: 'Apple sign-in is not available. Use your e-mail address.',
    fr: 'La connexion avec Apple n’est pas disponible. Utilisez votre adresse e-mail.',
    ar: 'تسجيل الدخول عبر Apple غير متاح. استعمل بريدك الإلكتروني.',
  },
  apple_token_invalid: {
    en: 'Apple sign-in could not be verified. Try again.',
    fr: 'La connexion avec Apple n’a pas pu être vérifiée. Réessayez.',
    ar: 'تعذّر التحقّق من تسجيل الدخول عبر Apple. أعد المحاولة.',
  },
  apple_email_missing: {
    en: 'This Apple account has no verified address. Sign up by e-mail.',
    fr: 'Ce compte Apple n’a pas d’adresse vérifiée. Inscrivez-vous par e-mail.',
    ar: 'ليس لحساب Apple هذا بريد موثّق. أنشئ حسابًا بالبريد الإلكتروني.',
  },
  group_exists: {
    en: 'This service already has a group with this name',
    fr: 'Ce service a déjà un groupe de ce nom',
    ar: 'في هذا القسم مجموعة بالاسم نفسه',
  },
  last_officer: {
    en: 'The association needs an officer. Name another one first.',
    fr: 'Il faut au moins un membre du bureau. Nommez d’abord quelqu’un d’autre.',
    ar: 'لا بد من عضو واحد في المكتب على الأقل. عيّن عضوًا آخر أولًا.',
  },
  already_sent: {
    en: 'Your earlier request had arrived, so these changes were not sent.',
    fr: 'Votre première demande était bien arrivée : ces modifications n’ont pas été envoyées.',
    ar: 'وصل طلبك السابق، لذلك لم تُرسل هذه التعديلات.',
  },
} satisfies Phrases<RefusalCode>;
