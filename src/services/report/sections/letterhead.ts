import { listContactLines } from '../../../domain/profile';
import { toLogoDataUri } from '../../files/logoFiles';
import { type Box, createRow, createStack, createText, type TextAlignment } from '../layout/boxes';
import type { Section } from '../layout/paginateSections';
import { CONTENT_WIDTH, LOGO_SIZE } from '../layout/styles';
import { estimateLineCount } from '../layout/textMetrics';
import type { ReportContext } from '../loadReportContext';

const GAP = 16;
const TITLE_WIDTH = 300;

function createLogo(logoBase64: string): Box {
  return {
    height: LOGO_SIZE,
    renderHtml: () => `<img class="logo" alt="" src="${toLogoDataUri(logoBase64)}">`,
  };
}

function createBusinessDetails({ businessName, profile }: ReportContext, width: number): Box {
  const isNameLong = estimateLineCount(businessName, 'businessName', width) > 2;

  return createStack('plain', [
    createText(businessName, isNameLong ? 'heading' : 'businessName', width),
    ...listContactLines(profile).map(line => createText(line, 'secondary', width)),
  ]);
}

function createTitleBlock(context: ReportContext, width: number, alignment: TextAlignment): Box {
  const { formatter, generationDate, request, title, t } = context;
  const date = formatter.formatDate(generationDate, 'dayMonthYear');

  return createStack('plain', [
    createText(title, 'title', width, alignment),
    createText(formatter.formatDateRange(request), 'strong', width, alignment),
    createText(t('reportDocument.generatedOn', { date }), 'secondary', width, alignment),
  ]);
}

function createColumns(context: ReportContext): Box[] {
  const { businessName, logoBase64, profile } = context;
  if (![businessName, logoBase64, profile.email, profile.contactLine].some(Boolean)) {
    return [createTitleBlock(context, CONTENT_WIDTH, 'left')];
  }

  const logoWidth = logoBase64 ? LOGO_SIZE + GAP : 0;
  return [
    ...(logoBase64 ? [createLogo(logoBase64)] : []),
    createBusinessDetails(context, CONTENT_WIDTH - logoWidth - GAP - TITLE_WIDTH),
    createTitleBlock(context, TITLE_WIDTH, 'right'),
  ];
}

export function createLetterhead(context: ReportContext): Section {
  return { headerRows: [], rows: [createRow('letterhead', createColumns(context))] };
}
