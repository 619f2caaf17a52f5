import { runInNewContext } from 'node:vm';
import { strFromU8, unzipSync } from 'fflate';

type Value = string | number | undefined;

interface Cell {
  sheet: string;
  column: string;
  row: number;
  value: Value;
  formula?: string;
}

const CELL = /<c r="([A-Z])(\d+)"([^>]*?)(?:\/>|>(.*?)<\/c>)/gs;
const REFERENCE = /(?:'((?:[^']|'')+)'!)?\b([A-Z])(\d+)(?::[A-Z](\d+))?/g;
const ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
};

function captures(xml: string, pattern: RegExp) {
  return [...xml.matchAll(pattern)].map(([, text = '']) =>
    text.replace(/&(\w+);/g, (entity, name) => ENTITIES[name] ?? entity),
  );
}

/** Reads an exported workbook, and works its formulas out in binary floats, as a spreadsheet does. */
export class Workbook {
  readonly sheetNames: string[];
  readonly cells: Cell[];
  private readonly files: Record<string, Uint8Array>;

  constructor(bytes: Uint8Array) {
    this.files = unzipSync(bytes);
    this.sheetNames = captures(
      this.xml('workbook'),
      /<sheet [^>]*name="(.*?)"/g,
    );
    const strings = captures(
      this.xml('sharedStrings'),
      /<si><t[^>]*>(.*?)(?:<\/t>)?<\/si>/gs,
    );
    this.cells = this.sheetNames.flatMap(sheet =>
      [...this.sheetXml(sheet).matchAll(CELL)].map(
        ([, column = '', row, attributes = '', content = '']) => {
          const [stored] = captures(content, /<v>(.*?)<\/v>/g).map(Number);
          const [formula] = captures(content, /<f>(.*?)<\/f>/g);
          const isText = stored !== undefined && attributes.includes('t="s"');
          return {
            sheet,
            column,
            row: Number(row),
            formula,
            value: isText ? strings[stored] : stored,
          };
        },
      ),
    );
  }

  /** Every stored value, as a preview shows them. */
  get text() {
    return this.cells.flatMap(cell => cell.value ?? []).join(' ');
  }

  sheetXml(sheet: string) {
    return this.xml(`worksheets/sheet${this.sheetNames.indexOf(sheet) + 1}`);
  }

  /** The cell of this column, in the first row that holds the label. */
  cellBeside(label: string, column: string) {
    const anchor = this.cells.find(cell => cell.value === label);
    const [cell] = anchor
      ? this.range(anchor.sheet, column, anchor.row, anchor.row)
      : [];
    if (!cell) {
      throw new Error(`No cell in column ${column} beside "${label}".`);
    }
    return cell;
  }

  calculate({ sheet, formula, value }: Cell): Value {
    if (!formula) {
      return value;
    }
    const script = formula.replace(
      REFERENCE,
      (_, otherSheet, column, first, last) => {
        const name = otherSheet?.replace(/''/g, "'") ?? sheet;
        const cells = this.range(
          name,
          column,
          Number(first),
          Number(last ?? first),
        );
        return last
          ? JSON.stringify(cells)
          : `valueOf(${JSON.stringify(cells[0])})`;
      },
    );
    const sum = (cells: Cell[]) =>
      cells.reduce(
        (total, cell) => total + (Number(this.calculate(cell)) || 0),
        0,
      );
    return runInNewContext(script, {
      valueOf: (cell: Cell) => this.calculate(cell) ?? null,
      ISBLANK: (figure: unknown) => figure === null,
      IF: (isTrue: boolean, yes: Value, no: Value) => (isTrue ? yes : no),
      // Rounds the digits that the float prints as, and forgives no error in them.
      ROUND: (figure: number, places: number) =>
        Math.round(Number(`${figure}e${places}`)) / 10 ** places,
      SUM: sum,
      SUBTOTAL: (_kind: number, cells: Cell[]) =>
        sum(cells.filter(cell => !cell.formula?.startsWith('SUBTOTAL'))),
    });
  }

  private range(sheet: string, column: string, first: number, last: number) {
    return this.cells.filter(
      cell =>
        cell.sheet === sheet &&
        cell.column === column &&
        cell.row >= first &&
        cell.row <= last,
    );
  }

  private xml(name: string) {
    return strFromU8(this.files[`xl/${name}.xml`] ?? new Uint8Array());
  }
}
