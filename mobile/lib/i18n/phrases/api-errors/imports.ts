import type { Phrases } from '../../phrase';

export const importErrors = {
  file_missing: {
    en: 'Choose a file first',
    fr: 'Choisissez d’abord un fichier',
    ar: 'اختر ملفًا أولًا',
  },
  file_too_large: {
    en: 'The file is over 10 MB. Copy the sheet into a new workbook.',
    fr: 'Le fichier dépasse 10 Mo. Copiez la feuille dans un nouveau classeur.',
    ar: 'يتجاوز الملف 10 ميغابايت. انسخ الورقة إلى مصنّف جديد.',
  },
  file_unpacks_too_large: {
    en: 'The workbook is over 64 MB once unpacked. Copy the sheet into a new workbook.',
    fr: 'Le classeur dépasse 64 Mo une fois décompressé. Copiez la feuille dans un nouveau classeur.',
    ar: 'يتجاوز المصنّف 64 ميغابايت بعد فك ضغطه. انسخ الورقة إلى مصنّف جديد.',
  },
  file_too_many_cells: {
    en: 'The workbook has over 3 million cells. Copy the roster alone into a new workbook.',
    fr: 'Le classeur dépasse 3 millions de cellules. Copiez uniquement le planning dans un nouveau classeur.',
    ar: 'يتجاوز المصنّف 3 ملايين خلية. انسخ الجدول وحده إلى مصنّف جديد.',
  },
  file_too_complex: {
    en: 'Reading the file takes over 45 seconds or 512 MB of memory. Copy the sheet into a new workbook.',
    fr: 'La lecture du fichier dépasse 45 secondes ou 512 Mo de mémoire. Copiez la feuille dans un nouveau classeur.',
    ar: 'تتطلب قراءة الملف أكثر من 45 ثانية أو 512 ميغابايت من الذاكرة. انسخ الورقة إلى مصنّف جديد.',
  },
  file_not_utf8: {
    en: 'The file is not UTF-8 text. Pick the Excel workbook itself, or save it as CSV UTF-8.',
    fr: 'Le fichier n’est pas en UTF-8. Choisissez directement le classeur Excel, ou enregistrez-le en CSV UTF-8.',
    ar: 'الملف ليس بترميز UTF-8. اختر مصنّف Excel نفسه، أو احفظه بصيغة CSV UTF-8.',
  },
  file_is_pdf: {
    en: 'This is a PDF. Ask for the Excel workbook that it was made from.',
    fr: 'C’est un PDF. Demandez le classeur Excel d’origine.',
    ar: 'هذا ملف PDF. اطلب مصنّف Excel الأصلي.',
  },
  file_is_image: {
    en: 'This is an image. Ask for the Excel workbook that it shows.',
    fr: 'C’est une image. Demandez le classeur Excel d’origine.',
    ar: 'هذه صورة. اطلب مصنّف Excel الأصلي.',
  },
  file_is_calendar: {
    en: 'This is a calendar file. Pick an Excel workbook or a CSV file.',
    fr: 'C’est un fichier d’agenda. Choisissez un classeur Excel ou un fichier CSV.',
    ar: 'هذا ملف تقويم. اختر مصنّف Excel أو ملف CSV.',
  },
  file_is_document: {
    en: 'This is a text document or a web page. Copy its table into an Excel workbook.',
    fr: 'C’est un document texte ou une page web. Copiez son tableau dans un classeur Excel.',
    ar: 'هذا مستند نصي أو صفحة ويب. انسخ جدوله إلى مصنّف Excel.',
  },
  file_protected: {
    en: 'The workbook has a password. Save a copy without it.',
    fr: 'Le classeur est protégé par un mot de passe. Enregistrez une copie sans mot de passe.',
    ar: 'المصنّف محمي بكلمة مرور. احفظ نسخة منه بدونها.',
  },
  file_damaged: {
    en: 'The file is damaged, or is not a workbook. Open it and save it again as .xlsx.',
    fr: 'Le fichier est endommagé, ou n’est pas un classeur. Ouvrez-le et réenregistrez-le au format xlsx.',
    ar: 'الملف تالف أو ليس مصنّفًا. افتحه واحفظه من جديد بصيغة xlsx.',
  },
  row_too_wide: {
    en: 'Line {{line}} has more cells than the header. Put quotes around text that holds a comma or a semicolon.',
    fr: 'La ligne {{line}} a plus de cellules que l’en-tête. Mettez entre guillemets le texte qui contient une virgule ou un point-virgule.',
    ar: 'في السطر {{line}} خلايا أكثر من العناوين. ضع بين علامتي اقتباس كل نص يحتوي على فاصلة.',
  },
  file_bad_quote: {
    en: 'A quotation mark near line {{line}} is not closed. Close or remove it.',
    fr: 'Un guillemet n’est pas refermé vers la ligne {{line}}. Fermez-le ou retirez-le.',
    ar: 'توجد علامة اقتباس غير مغلقة قرب السطر {{line}}. أغلقها أو احذفها.',
  },
  columns_ambiguous: {
    en: 'The columns “{{first}}” and “{{second}}” mean the same. Keep one of them.',
    fr: 'Les colonnes « {{first}} » et « {{second}} » ont le même sens. Gardez-en une seule.',
    ar: 'للعمودين «{{first}}» و«{{second}}» المعنى نفسه. أبقِ أحدهما.',
  },
  hours_order_ambiguous: {
    en: 'The two columns of times do not say which is the start. Title them “Start” and “End”.',
    fr: 'Impossible de distinguer l’heure de début de l’heure de fin. Intitulez ces deux colonnes « Début » et « Fin ».',
    ar: 'تعذّر التمييز بين وقت البداية ووقت النهاية. ضع للعمودين العنوانين «البداية» و«النهاية».',
  },
  file_no_dates: {
    en: 'No dates were found. A roster needs a column or a row of dates.',
    fr: 'Aucune date trouvée. Un planning doit avoir une colonne ou une ligne de dates.',
    ar: 'لم يُعثر على أي تاريخ. يجب أن يتضمن الجدول عمودًا أو سطرًا للتواريخ.',
  },
  file_no_names: {
    en: 'Dates were found, but no names beside them.',
    fr: 'Des dates ont été trouvées, mais aucun nom en face.',
    ar: 'عُثر على تواريخ، لكن لا توجد أسماء بجانبها.',
  },
  import_already_applied: {
    en: 'This import was already applied with your earlier choices. Preview it again to apply the new ones.',
    fr: 'Cet import a déjà été appliqué avec vos choix précédents. Vérifiez le nouvel aperçu pour appliquer les nouveaux.',
    ar: 'سبق تطبيق هذا الاستيراد باختياراتك السابقة. راجع المعاينة الجديدة لتطبيق اختياراتك الجديدة.',
  },
  cancellations_unconfirmed: {
    en: 'Confirm the number of shifts to cancel: {{total}}.',
    fr: 'Confirmez le nombre de gardes à annuler : {{total}}.',
    ar: 'أكّد عدد المناوبات التي ستُلغى: {{total}}.',
  },
  file_too_long: {
    en: 'The file has over 10,000 rows or shifts. Split it by month.',
    fr: 'Le fichier dépasse 10 000 lignes ou gardes. Découpez-le par mois.',
    ar: 'يتجاوز الملف 10000 سطر أو مناوبة. قسّمه حسب الشهر.',
  },
  file_empty: {
    en: 'The file has no rows to import.',
    fr: 'Le fichier ne contient aucune ligne à importer.',
    ar: 'لا يحتوي الملف على أي سطر للاستيراد.',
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
} satisfies Phrases;
