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
