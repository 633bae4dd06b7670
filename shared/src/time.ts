export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Every answer of the API carries the server's clock, in milliseconds since 1970. */
export const SERVER_TIME_HEADER = 'x-server-time';
/** Every answer also says how many minutes the association's clocks are ahead of UTC. */
export const UTC_OFFSET_HEADER = 'x-utc-offset';

export function plusDays(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);
}

/** Returns the Monday of the week that contains `day`. */
export const getMonday = (day: string) => plusDays(day, -((new Date(day).getUTCDay() + 6) % 7));

export const getMonth = (day: string) => day.slice(0, 7);

export function plusMonths(month: string, count: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + count);
  return getMonth(date.toISOString());
}
