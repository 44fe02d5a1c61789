import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** `YYYY-MM-DD` in local time. Values sort chronologically as strings. */
export type LocalDate = string;
/** `HH:mm` in local time. */
export type LocalTime = string;
/** `YYYY-MM-DDTHH:mm:ss` in local time, without an offset. */
export type LocalDateTime = string;
/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
export type Timestamp = string;

const LOCAL_DATE_TIME_PATTERN =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;

/** Parses in UTC mode, so that calendar arithmetic never meets a daylight saving transition. */
export function parseLocalDate(value: LocalDate | LocalDateTime): Dayjs {
  return dayjs.utc(value);
}

export function toLocalDate(date: Dayjs | Date): LocalDate {
  return dayjs(date).format('YYYY-MM-DD');
}

export function toLocalDateTime(date: Dayjs | Date): LocalDateTime {
  return dayjs(date).format('YYYY-MM-DDTHH:mm:ss');
}

export function isLocalDateTime(text: string): boolean {
  // Date rolls a day that does not exist, such as 30 February, into the next month.
  return (
    LOCAL_DATE_TIME_PATTERN.test(text) &&
    new Date(`${text}Z`).getUTCDate() === Number(text.slice(8, 10))
  );
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

export function replaceDatePart(dateTime: LocalDateTime, date: LocalDate): LocalDateTime {
  return `${date}${dateTime.slice(10)}`;
}

export function replaceTimePart(dateTime: LocalDateTime, time: LocalTime): LocalDateTime {
  return `${getDatePart(dateTime)}T${time}:00`;
}

export function getStartOfDay(date: LocalDate): LocalDateTime {
  return `${date}T00:00:00`;
}

export function getEndOfDay(date: LocalDate): LocalDateTime {
  return `${date}T23:59:59`;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(parseLocalDate(date).add(dayCount, 'day'));
}

export function createTimestamp(): Timestamp {
  return new Date().toISOString();
}
