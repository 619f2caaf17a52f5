/** Text as pasted from elsewhere, without its loose accents, tabs and control characters. */
export function tidyText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/(?!\n)\p{Control}/gu, ' ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .trim();
}

export function onOneLine(text: string): string {
  return tidyText(text).replace(/[ \n]+/g, ' ');
}

export function joinWithDots(parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Up to 1,000 characters: all that is left, or else whole sentences, or else whole words, or else any. */
const ROWFUL = /\S(?:.{0,999}$|.{0,998}[.!?](?=\s)|.{0,999}(?=\s)|.{999})/gsu;

/** A table row must fit on a page, or within Excel's tallest row, so a long text goes on in the rows below. */
export function splitForRows(text: string): string[] {
  return text.match(ROWFUL) ?? [];
}
