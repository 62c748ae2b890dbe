import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';

const WEEK = 7;
const MOST_WEEKS = 6;

/** Work is on time through the last millisecond of the local day. */
export function dueAtOf(day: Date | number): number {
  return endOfDay(day).getTime();
}

/** "Jan 6, 2027". */
export function dayInWords(time: number): string {
  return format(time, 'MMM d, yyyy');
}

export function momentInWords(time: number): string {
  return format(time, 'MMM d, yyyy, h:mm a');
}

export function dueInWords(dueAt: number | null): string {
  return dueAt === null ? 'No due date' : `Due ${dayInWords(dueAt)}`;
}

/** A month as six rows from Sunday to Saturday, with null for the days of other months. */
export function weeksOf(month: Date): (Date | null)[][] {
  const start = startOfMonth(month);
  const days = eachDayOfInterval({ start, end: endOfMonth(month) });
  const lead = start.getDay();
  return Array.from({ length: MOST_WEEKS }, (_, week) =>
    Array.from({ length: WEEK }, (_, weekday) => days[week * WEEK + weekday - lead] ?? null),
  );
}
