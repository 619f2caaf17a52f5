import { roomTypeOf } from '../labels/roomWords';

/** The m of a unit, doubled or split in two. */
const MISREAD_M = /(?<=\d ?)(?:rn|rm|nm|mn|mm(?=[?*°’]))/g;
/** OCR knows no ². A last l, m or 3 is left alone: `ml`, `mm` and `m3` are other units. */
const MISREAD_M2 =
  /(?<=\d ?)(?:m(?:[eéêrpf]|[-:=!‘“#]+)|n[rvfy])(?=\d\d\b|[^\p{L}\d]|$)/giu;
const MISREAD_FT2 = /(?<=\d ?)(?:ft[-:=]+(?! ?\d)|[ft][tre][?*”°])/giu;
const MISREAD_SQ_FT =
  /(?<=\d ?)s[qgao][.,]? ?(?:[hñ]|[ftriî][tilre])(?!\p{L})/giu;

/** Letters that pass for each other in small print. */
const LOOK_ALIKES = ['iltr', 'ceo', 'as', 'ILT', 'CGO'];
/** A shorter word is too often one letter away from another. */
const LONG_WORD = /\p{L}{5,}/gu;

function respellingsOf(word: string): string[] {
  return [...word].flatMap((letter, place) => {
    const alikes = LOOK_ALIKES.find(letters => letters.includes(letter)) ?? '';
    return [...alikes].map(
      alike => word.slice(0, place) + alike + word.slice(place + 1),
    );
  });
}

function asRoomWord(word: string): string {
  return [word, ...respellingsOf(word)].find(roomTypeOf) ?? word;
}

/** Undoes OCR's usual mistakes in units and in the words for rooms. It never changes a digit. */
export function mendText(text: string): string {
  return text
    .replace(MISREAD_M, 'm')
    .replace(MISREAD_M2, 'm²')
    .replace(MISREAD_FT2, 'ft²')
    .replace(MISREAD_SQ_FT, 'sq ft')
    .replace(LONG_WORD, asRoomWord);
}
