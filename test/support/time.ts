/** Sets the device's local time and its time zone. */
export function setNow(localDateTime: string, timeZone = 'Europe/Paris') {
  setTimeZone(timeZone);
  jest.setSystemTime(new Date(localDateTime));
}

/** Moves the device to another time zone at the same instant. */
export function setTimeZone(timeZone: string) {
  global.setProcessTimeZone(timeZone);
}
