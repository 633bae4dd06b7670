import { account } from './phrases/account';
import { activities } from './phrases/activities';
import { apiError } from './phrases/api-error';
import { association } from './phrases/association';
import { calendar } from './phrases/calendar';
import { cards } from './phrases/cards';
import { common } from './phrases/common';
import { deletion } from './phrases/deletion';
import { documents } from './phrases/documents';
import { imports } from './phrases/imports';
import { manageShifts } from './phrases/manage-shifts';
import { members } from './phrases/members';
import { news } from './phrases/news';
import { notifications } from './phrases/notifications';
import { offers } from './phrases/offers';
import { officer } from './phrases/officer';
import { publish } from './phrases/publish';
import { register } from './phrases/register';
import { registerImport } from './phrases/register-import';
import { roster } from './phrases/roster';
import { settings } from './phrases/settings';
import { swaps } from './phrases/swaps';
import { users } from './phrases/users';

export const catalog = {
  account,
  activities,
  association,
  calendar,
  cards,
  common,
  deletion,
  documents,
  imports,
  manageShifts,
  members,
  news,
  notifications,
  offers,
  officer,
  publish,
  apiError,
  register,
  registerImport,
  roster,
  settings,
  swaps,
  users,
};
