import { and, gte, lt, not } from 'drizzle-orm';
import { plusDays, plusMonths } from '@tanawub/shared/time';
import { shifts } from '../../db/schema/roster';

/** Matches the uncancelled shifts dated in `month`, or within `marginDays` of it. */
export const matchMonthShifts = (month: string, marginDays = 0) =>
  and(
    not(shifts.cancelled),
    gte(shifts.date, plusDays(`${month}-01`, -marginDays)),
    lt(shifts.date, plusDays(`${plusMonths(month, 1)}-01`, marginDays)),
  );
