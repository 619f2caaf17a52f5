import { onOneLine } from '../text';

const LONGEST_NAME = 31;
/** Excel keeps this name for itself, in its own language. */
const RESERVED_NAMES = ['History', 'Historique'];

/** Cuts to a length in UTF-16 units, and never through the middle of a character. */
function cutTo(length: number, text: string): string {
  return text.slice(0, length).replace(/\p{Surrogate}$/u, '');
}

function legalName(name: string, length: number): string {
  const allowed = onOneLine(
    name
      .replace(/\[/g, '(')
      .replace(/]/g, ')')
      .replace(/[/\\:*?]/g, '-'),
  );
  return cutTo(length, allowed).replace(/^['\s]+|['\s]+$/g, '') || '-';
}

/** Hands out names that Excel accepts, no two of them alike but for case. */
export class SheetNames {
  private readonly taken = new Set(
    RESERVED_NAMES.map(name => name.toUpperCase()),
  );

  take(wanted: string): string {
    let name = legalName(wanted, LONGEST_NAME);
    for (let copy = 2; this.taken.has(name.toUpperCase()); copy += 1) {
      const suffix = ` (${copy})`;
      name = legalName(wanted, LONGEST_NAME - suffix.length) + suffix;
    }
    this.taken.add(name.toUpperCase());
    return name;
  }
}
