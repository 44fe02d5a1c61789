/** Deferred, because the library is large and only a report in several parts needs it. */
export function loadPdfLibrary() {
  return import('@cantoo/pdf-lib');
}
