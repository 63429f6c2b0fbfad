import type { CalendarDate } from '@/types/entities';
import { truncateText } from '@/utils/codePoints';

// At four bytes a code point, a name stays within the 255 bytes that file systems allow.
const MAX_TITLE_LENGTH = 50;

const UNSAFE_CHARACTERS = /[\p{C}<>:"/\\|?*]/gu;

/**
 * The returned function gives each call its own Markdown path in `directory`. The leading date
 * also rules out hidden names and those that Windows reserves, such as CON.
 */
export function createPathAllocator(
  directory: string,
): (date: CalendarDate, title: string) => string {
  const lastNumbers = new Map<string, number>();

  return (date, title) => {
    const safeTitle = title.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ');
    const baseName = `${date} ${truncateText(safeTitle, MAX_TITLE_LENGTH)}`.replace(/[. ]+$/, '');
    let name = baseName;
    let copyNumber = lastNumbers.get(foldCase(baseName)) ?? 1;
    while (lastNumbers.has(foldCase(name))) {
      name = `${baseName} (${++copyNumber})`;
    }
    lastNumbers.set(foldCase(name), 1).set(foldCase(baseName), copyNumber);
    return `${directory}/${name}.md`;
  };
}

// Windows and macOS treat names that differ only in case as one file.
function foldCase(name: string): string {
  return name.toLowerCase().toUpperCase();
}
