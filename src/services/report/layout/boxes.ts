import escapeHtml from 'lodash/escape';
import sumBy from 'lodash/sumBy';
import {
  BOX_STYLES,
  type BoxStyle,
  type BoxStyleName,
  CONTENT_WIDTH,
  TEXT_STYLES,
  type TextStyleName,
} from './styles';
import { estimateLineCount } from './textMetrics';

export interface Box {
  /** An upper bound of the rendered height. */
  height: number;
  /** Deferred, so that the HTML of a long report is never in memory at once. */
  renderHtml(): string;
}

export type TextAlignment = 'left' | 'right';

export function sumHeights(boxes: readonly Box[]): number {
  return sumBy(boxes, box => box.height);
}

export function renderBoxes(boxes: readonly Box[]): string {
  return boxes.map(box => box.renderHtml()).join('');
}

/** Keeps a right-to-left name from reordering the rest of the text that it is a part of. */
export function isolateDirection(name: string): string {
  return `\u2068${name}\u2069`;
}

/** Escapes `text`, and wraps it to `width`. */
export function createText(
  text: string,
  styleName: TextStyleName,
  width: number,
  alignment: TextAlignment = 'left',
): Box {
  return {
    height: estimateLineCount(text, styleName, width) * TEXT_STYLES[styleName].lineHeight,
    renderHtml: () =>
      `<p class="${styleName} ${alignment}" style="width:${width}px">${escapeHtml(text)}</p>`,
  };
}

function getVerticalInset({ padding: [top, , bottom], borderBottomWidth = 0 }: BoxStyle): number {
  return top + bottom + borderBottomWidth;
}

/** Lays `children` out from left to right. The unused width becomes equal gaps between them. */
export function createRow(styleName: BoxStyleName, children: readonly Box[]): Box {
  return {
    height: Math.max(...children.map(box => box.height)) + getVerticalInset(BOX_STYLES[styleName]),
    renderHtml: () => `<div class="row ${styleName}">${renderBoxes(children)}</div>`,
  };
}

/** Lays `children` out from top to bottom. */
export function createStack(styleName: BoxStyleName, children: readonly Box[]): Box {
  return {
    height: sumHeights(children) + getVerticalInset(BOX_STYLES[styleName]),
    renderHtml: () => `<div class="${styleName}">${renderBoxes(children)}</div>`,
  };
}

export function createSpacer(height: number): Box {
  return { height, renderHtml: () => `<div style="height:${height}px"></div>` };
}

export function createSectionHeading(text: string): Box {
  return createStack('sectionHeading', [createText(text, 'heading', CONTENT_WIDTH)]);
}
