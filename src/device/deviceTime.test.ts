import { setDeviceTimeZone } from '../../test/native/modules/timeZone';
import { toEpochMs } from './deviceTime';

test.each([
  ['Europe/Paris', '2027-01-22T20:00:00', '2027-01-22T19:00:00.000Z'],
  ['Pacific/Auckland', '2026-09-26T20:00:00', '2026-09-26T08:00:00.000Z'],
  ['America/Los_Angeles', '2026-03-08T05:00:00', '2026-03-08T12:00:00.000Z'],
])('toEpochMs in %s converts %s to %s', (timeZone, dateTime, expected) => {
  setDeviceTimeZone(timeZone);

  expect(new Date(toEpochMs(dateTime)).toISOString()).toBe(expected);
});
