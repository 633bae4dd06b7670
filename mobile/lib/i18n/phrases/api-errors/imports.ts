import type { Phrases } from '../../phrase';

export const importErrors = {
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
} satisfies Phrases;
