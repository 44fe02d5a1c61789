import { lightColors as colors } from '../../../theme/colors';
import {
  BOX_STYLES,
  type BoxStyle,
  LOGO_SIZE,
  PAGE_MARGIN,
  PAGE_WIDTH,
  TEXT_STYLES,
  type TextStyle,
} from './styles';

function buildTextRule([name, style]: [string, TextStyle]): string {
  return `.${name} { font-size: ${style.fontSize}px; line-height: ${style.lineHeight}px;
    font-weight: ${style.fontWeight}; color: ${style.color}; }`;
}

function buildBoxRule([name, style]: [string, BoxStyle]): string {
  const { borderBottomWidth = 0, borderColor = '', borderRadius = 0, background = 'none' } = style;
  return `.${name} { padding: ${style.padding.map(length => `${length}px`).join(' ')};
    border-bottom: ${borderBottomWidth}px solid ${borderColor};
    border-radius: ${borderRadius}px; background: ${background}; }`;
}

// Only system fonts: neither platform's renderer waits for a web font to load.
export const STYLE_SHEET = `
@page { margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${PAGE_WIDTH}px; margin: 0 auto; font-family: Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-ligatures: no-common-ligatures; }
section { padding: ${PAGE_MARGIN}px ${PAGE_MARGIN}px 0; }
section + section { page-break-before: always; }
p { margin: 0; overflow-wrap: break-word; unicode-bidi: plaintext; }
.left { text-align: left; }
.right { text-align: right; }
.row { display: flex; justify-content: space-between; }
.logo { width: ${LOGO_SIZE}px; height: ${LOGO_SIZE}px; border-radius: 16px; }
.bar { height: 7px; min-width: 2px; margin-top: 5px; background: ${colors.accentMuted}; }
${Object.entries(TEXT_STYLES).map(buildTextRule).join('\n')}
${Object.entries<BoxStyle>(BOX_STYLES).map(buildBoxRule).join('\n')}`;
