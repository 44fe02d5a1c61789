import { setDeviceTimeZone } from '../../test/native/modules/timeZone';
import { clock } from './clock';

test.each([
  ['Europe/Paris', '2027-01-22T13:32:05Z', '2027-01-22T14:32:05'],
  ['Europe/Paris', '2026-06-30T22:30:00Z', '2026-07-01T00:30:00'],
  ['America/Mexico_City', '2026-04-01T01:30:00Z', '2026-03-31T19:30:00'],
  ['Asia/Kathmandu', '2027-03-04T00:20:09Z', '2027-03-04T06:05:09'],
])('in %s reads %s as %s', (timeZone, instant, expected) => {
  jest.setSystemTime(new Date(instant));
  setDeviceTimeZone(timeZone);

  expect(clock.getNow()).toBe(expected);
});

test('follows a time zone change without a restart', () => {
  jest.setSystemTime(new Date('2026-06-30T22:30:00Z'));
  setDeviceTimeZone('Europe/Paris');
  clock.getNow();

  setDeviceTimeZone('America/Montreal');

  expect(clock.getNow()).toBe('2026-06-30T18:30:00');
});
