import { nativeLocalize } from './mockModules';

const { DateTimeFormat } = Intl;

/** As on Hermes, new `Intl` formatters follow the zone, while the local methods of `Date` do not. */
export function setDeviceTimeZone(timeZone: string): void {
  nativeLocalize.getTimeZone.mockReturnValue(timeZone);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { timeZone, ...options }));
}
