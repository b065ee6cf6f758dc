/** Counts code points, as SQLite's `length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and removes NUL, at which SQLite on iOS truncates a string. */
export function cleanText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Returns the stored form of `name`: NFC, trimmed and single-spaced. */
export function cleanName(name: string): string {
  return cleanText(name).normalize('NFC').replace(/\s+/g, ' ');
}

/** Returns the key by which names are unique. SQLite's own case folding covers ASCII only. */
export function createNameKey(name: string): string {
  return cleanName(name).toLowerCase();
}

/** Returns the key by which names are searched: the name key without Latin accents. */
export function createSearchKey(name: string): string {
  return createNameKey(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
