import { filePhrases } from './imports/file';
import { namesPhrases } from './imports/names';
import { resultPhrases } from './imports/result';
import { reviewPhrases } from './imports/review';
import { shiftsPhrases } from './imports/shifts';

export const imports = {
  ...filePhrases,
  ...shiftsPhrases,
  ...namesPhrases,
  ...reviewPhrases,
  ...resultPhrases,
};
