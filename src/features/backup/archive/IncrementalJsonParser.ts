const QUOTE = '"'.charCodeAt(0);
const BACKSLASH = '\\'.charCodeAt(0);
const OPENING_BRACE = '{'.charCodeAt(0);
const CLOSING_BRACE = '}'.charCodeAt(0);

/** The root object is at depth 1. Arrays do not count. */
const ROW_DEPTH = 2;

/**
 * Parses a JSON object without holding its whole text, which would double a restore's memory.
 * It only finds where each row starts and ends. `JSON.parse` reads the rows, and then the outline:
 * the rest of the document, with `{"rowIndex": n}` in place of each row.
 */
export class IncrementalJsonParser {
  private readonly rows: unknown[] = [];
  private outline = '';
  private pendingText = '';
  private depth = 0;
  private isInString = false;
  private isEscaped = false;

  addText(text: string): void {
    let startIndex = 0;
    const takeTextBefore = (endIndex: number): string => {
      const takenText = this.pendingText + text.slice(startIndex, endIndex);
      this.pendingText = '';
      startIndex = endIndex;
      return takenText;
    };

    for (let index = 0; index < text.length; index++) {
      const code = text.charCodeAt(index);
      if (this.isEscaped) {
        this.isEscaped = false;
      } else if (code === BACKSLASH) {
        this.isEscaped = true;
      } else if (code === QUOTE) {
        this.isInString = !this.isInString;
      } else if (code === OPENING_BRACE && !this.isInString) {
        this.depth += 1;
        if (this.depth === ROW_DEPTH) {
          this.outline += `${takeTextBefore(index)}{"rowIndex":${this.rows.length}}`;
        }
      } else if (code === CLOSING_BRACE && !this.isInString) {
        if (this.depth === ROW_DEPTH) {
          this.rows.push(JSON.parse(takeTextBefore(index + 1)));
        }
        this.depth -= 1;
      }
    }
    this.pendingText += text.slice(startIndex);
  }

  getDocument(): unknown {
    return JSON.parse(this.outline + this.pendingText, (key, value) =>
      key !== '' && value?.rowIndex !== undefined ? this.rows[value.rowIndex] : value,
    );
  }
}
