const NUMBER = String.raw`\d{1,6}(?:[.,]\d{1,3})?`;
const SECOND_THOUGHT = String.raw`(?:\b(?:non?|sorry|pardon|actually|make (?:it|that)|plut[oô]t|en fait|euh|wait)[ ,]{1,3}){1,3}`;
const CORRECTION = new RegExp(
  String.raw`\b${NUMBER}(?<thing>(?: ?m2)?[^\d\n]{0,50}?)[ ,.]{1,4}${SECOND_THOUGHT}` +
    String.raw`(?<number>${NUMBER})(?: ?m[2²]?)?(?: actually| en fait)?(?= ?(?:[,.;!?](?!\d)|$))`,
  'gim',
);

/** "5 shutters, no, 6" becomes "6 shutters". A small model keeps to the first number that it reads. */
export function withCorrections(text: string): string {
  return text.replace(CORRECTION, '$<number>$<thing>');
}
