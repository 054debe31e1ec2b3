import dayjs from 'dayjs';

/** Today in the phone's time zone as YYYY-MM-DD. The UTC date differs around midnight. */
export function getToday(): string {
  return dayjs().format('YYYY-MM-DD');
}
