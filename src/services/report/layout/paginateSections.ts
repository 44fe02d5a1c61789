import { type Box, createSpacer, sumHeights } from './boxes';
import { SECTION_GAP } from './styles';

export interface SectionRow extends Box {
  /** Set on a row that must not start a page, such as a total. */
  isKeptWithPrevious?: boolean;
}

export interface Section {
  /** Repeated above the section's rows on each page. */
  headerRows: readonly Box[];
  rows: readonly SectionRow[];
}

function groupUnbreakableRows(rows: readonly SectionRow[]): SectionRow[][] {
  const groups: SectionRow[][] = [];
  for (const row of rows) {
    const previousGroup = groups[groups.length - 1];
    if (row.isKeptWithPrevious && previousGroup) {
      previousGroup.push(row);
    } else {
      groups.push([row]);
    }
  }
  return groups;
}

/**
 * Returns the boxes of each page. A section without rows is omitted. The web view cannot paginate,
 * because WebKit neither repeats a table header nor numbers pages.
 */
export function paginateSections(sections: readonly Section[], pageHeight: number): Box[][] {
  const pages: Box[][] = [];
  let remainingHeight = 0;

  for (const { headerRows, rows } of sections) {
    for (const [groupIndex, group] of groupUnbreakableRows(rows).entries()) {
      const currentPage = pages[pages.length - 1];
      const boxes = groupIndex === 0 ? [createSpacer(SECTION_GAP), ...headerRows, ...group] : group;
      if (currentPage && sumHeights(boxes) <= remainingHeight) {
        currentPage.push(...boxes);
        remainingHeight -= sumHeights(boxes);
      } else {
        const newPage = [...headerRows, ...group];
        pages.push(newPage);
        remainingHeight = pageHeight - sumHeights(newPage);
      }
    }
  }
  return pages;
}
