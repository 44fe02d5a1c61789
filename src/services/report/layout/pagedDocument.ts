import escapeHtml from 'lodash/escape';
import type { Language } from '../../../domain/settings';
import { type Box, renderBoxes } from './boxes';
import { CONTENT_HEIGHT, PAGE_WIDTH } from './styles';
import { STYLE_SHEET } from './styleSheet';

interface Page {
  body: readonly Box[];
  footer: Box;
}

export interface PagedDocument {
  title: string;
  language: Language;
  pages: readonly Page[];
}

function renderPage({ body, footer }: Page): string {
  // With min-height, text that exceeds its estimate moves the footer down and is never clipped.
  const bodyStyle = `min-height:${CONTENT_HEIGHT - footer.height}px`;
  return `<section><div style="${bodyStyle}">${renderBoxes(body)}</div>${footer.renderHtml()}</section>`;
}

export function renderDocumentHtml({ title, language, pages }: PagedDocument): string {
  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PAGE_WIDTH}">
<title>${escapeHtml(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>${pages.map(renderPage).join('')}</body>
</html>`;
}
