import { foldText, type Language, type Quality } from '@aplomb/core';

const ECONOMY =
  /\b(cheap(est|ly)?|(tight|small|low|on a) budget|entry.level|(pas|moins) cher|petit budget|budget serre|entree de gamme|premier prix)\b/;
const PREMIUM =
  /(?<!\b(no|not|nothing|pas|rien|sans) (\w+ ){0,2})\b(premium|high.end|luxury|top.of.the.range|haut de gamme|luxe)\b/;

const FRENCH_WORDS =
  /\b(le|la|les|une?|des?|du|et|je|m(a|on|es)|dans|pour|avec|refaire|repeindre|bonjour)\b/g;
const ENGLISH_WORDS = /\b(the|an|and|of|i|my|our|in|to|for|with|is|new)\b/g;

export function readQuality(text: string): Quality | undefined {
  const folded = foldText(text);
  if (PREMIUM.test(folded)) {
    return 'premium';
  }
  return ECONOMY.test(folded) ? 'economy' : undefined;
}

export function guessLanguage(text: string): Language {
  const folded = foldText(text);
  const count = (words: RegExp): number => folded.match(words)?.length ?? 0;
  return count(FRENCH_WORDS) > count(ENGLISH_WORDS) ? 'fr' : 'en';
}
