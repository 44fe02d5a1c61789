import { getTimeZone } from 'react-native-localize';
import { type LocalDateTime, parseLocalDate } from '../domain/localDate';

// Hermes caches the UTC offset that the local methods of `Date` use, so they are wrong after the
// device changes time zone. A new `Intl` formatter takes the zone from the operating system.
const formattersByTimeZone: Record<string, Intl.DateTimeFormat> = {};

function getFormatter(): Intl.DateTimeFormat {
  return (formattersByTimeZone[getTimeZone()] ??= new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
    hour12: false,
  }));
}

/** Converts an instant to the wall-clock time of the device's current time zone. */
export function toDeviceDateTime(epochMs: number): LocalDateTime {
  const [month, day, year, hour, minute, second] = getFormatter()
    .format(epochMs)
    .split(/\D+/)
    .map(digits => digits.padStart(2, '0'));
  // With `hour12: false`, the hour after midnight is written as 24.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}:${second}`;
}

function getUtcOffsetMs(epochMs: number): number {
  return parseLocalDate(toDeviceDateTime(epochMs)).valueOf() - epochMs;
}

/** The inverse of `toDeviceDateTime`. */
export function toEpochMs(dateTime: LocalDateTime): number {
  const wallClockMs = parseLocalDate(dateTime).valueOf();
  // The first offset can come from the other side of a daylight saving transition.
  const estimateMs = wallClockMs - getUtcOffsetMs(wallClockMs);
  return wallClockMs - getUtcOffsetMs(estimateMs);
}
