// The rules come from moment-timezone, not from Node, whose copy can be years old.
import moment from 'moment-timezone';
import { endsNextDay, getWallDuration, type Hours, type Span } from '@tanawub/shared/shift-rules';
import { MINUTE, plusDays } from '@tanawub/shared/time';

export const isZoneName = (name: string) => moment.tz.zone(name) !== null;

/** The association's time zone: the only place that turns wall-clock values into instants. */
export function createZone(name: string) {
  const rules = moment.tz.zone(name);
  if (!rules) throw new Error(`Unknown time zone: ${name}`);

  const minutesAheadOfUtc = (at: Date) => -rules.utcOffset(at.getTime());

  const getInstant = (day: string, time: string) => {
    const wall = Date.parse(`${day}T${time}Z`);
    return new Date(wall + rules.parse(wall) * MINUTE);
  };

  function getSpan(shift: Hours & { date: string }): Span {
    const start = getInstant(shift.date, shift.start);
    const end = getInstant(plusDays(shift.date, endsNextDay(shift) ? 1 : 0), shift.end);
    // A start inside the hour that the clocks skip moves forward, and can pass the end. The end
    // then moves with it.
    const validEnd = end > start ? end : new Date(start.getTime() + getWallDuration(shift));
    return { startsAt: start.toISOString(), endsAt: validEnd.toISOString() };
  }

  return {
    name: rules.name,
    minutesAheadOfUtc,
    getInstant,
    getDay: (at: Date) =>
      new Date(at.getTime() + minutesAheadOfUtc(at) * MINUTE).toISOString().slice(0, 10),
    getSpan,
  };
}

export type Zone = ReturnType<typeof createZone>;
