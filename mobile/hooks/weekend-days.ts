import { DEFAULT_WEEKEND_DAYS } from '@tanawub/shared/association';
import { useAssociation } from './association';

/** Falls back to the default, because the association that release 1.0 cached has no such field. */
export const useWeekendDays = () => useAssociation().data?.weekendDays ?? DEFAULT_WEEKEND_DAYS;
