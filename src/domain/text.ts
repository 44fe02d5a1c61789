const LIGATURE_EXPANSIONS: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss' };

// Pasted text carries these: controls other than whitespace, zero-width spaces, direction marks.
const INVISIBLE_CHARACTERS = /(?!\s)\p{Cc}|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Cleans multi-line input for storage: composed, trimmed, with LF line endings. */
export function normalizeMultilineText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Cleans single-line input for storage: composed, trimmed, with single spaces. */
export function normalizeName(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/** Names with the same key are the same product or category. SQLite folds only ASCII case. */
export function toNameKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

/** Like `toNameKey`, and also ignores accents, ligatures and apostrophe style. */
export function toSearchKey(text: string): string {
  return normalizeName(text)
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæß]/g, ligature => LIGATURE_EXPANSIONS[ligature] ?? ligature)
    .replace(/ς/g, 'σ');
}
