import { getDatePart } from '../../domain/localDate';
import { getBusinessName } from '../../domain/profile';
import type { ReportKind, ReportRequest } from '../../domain/report';
import { createFormatter } from '../../i18n/formatter';
import { i18nInstances } from '../../i18n/instances';
import type { AppServices } from '../appServices';
import { getProfile } from '../database/profileRepository';
import { getSettings } from '../database/settingsRepository';
import { readLogo } from '../files/logoFiles';

export type ReportServices = Pick<
  AppServices,
  'clock' | 'database' | 'deviceLocale' | 'fileStorage' | 'pdfRenderer'
>;

/** Everything that a report needs besides its sales. */
export type ReportContext = Awaited<ReturnType<typeof loadReportContext>>;

export async function loadReportContext(
  { clock, database, deviceLocale, fileStorage }: ReportServices,
  request: ReportRequest,
  kind: ReportKind,
) {
  const [settings, profile] = await Promise.all([getSettings(database), getProfile(database)]);
  const { t } = i18nInstances[settings.language];

  return {
    request,
    kind,
    title: t(`reportDocument.titles.${kind}.${request.rangeType}`),
    generationDate: getDatePart(clock.getNow()),
    profile,
    businessName: getBusinessName(profile),
    logoBase64: await readLogo(fileStorage, profile.logoPath),
    language: settings.language,
    decimals: settings.decimals,
    formatter: createFormatter({ ...settings, uses24HourClock: deviceLocale.uses24HourClock() }),
    t,
  };
}
