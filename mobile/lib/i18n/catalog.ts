import { account } from './phrases/account';
import { calendar } from './phrases/calendar';
import { cards } from './phrases/cards';
import { common } from './phrases/common';
import { imports } from './phrases/imports';
import { members } from './phrases/members';
import { officer } from './phrases/officer';
import { refusal } from './phrases/refusal';
import { roster } from './phrases/roster';
import { settings } from './phrases/settings';
import { swaps } from './phrases/swaps';

export const catalog = {
  account,
  calendar,
  cards,
  common,
  imports,
  members,
  officer,
  refusal,
  roster,
  settings,
  swaps,
};
