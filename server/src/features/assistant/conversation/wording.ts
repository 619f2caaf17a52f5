import type { Translated } from '@aplomb/core';

interface Wording {
  inRoom(room: string, text: string): string;
  proposing(rooms: string): string;
  companions(labels: string): string;
  unlisted(labels: string): string;
  repeats(labels: string): string;
  skipped(wishes: string): string;
  anythingElse: string;
  thereIsMore: string;
  noted: string;
  notedTooLate: string;
  noWork: string;
  examples: string[];
}

export const WORDING: Translated<Wording> = {
  en: {
    inRoom: (room, text) => `${room}: ${text}`,
    proposing: rooms => `${rooms}: here is the work, one item at a time.`,
    companions: labels => `I added what goes with it: ${labels}.`,
    unlisted: labels =>
      `Not in the price book, so check my prices for: ${labels}.`,
    repeats: labels =>
      `We have already been through: ${labels}. You can change or add lines on the Estimate.`,
    skipped: wishes => `I left out, as not building work: ${wishes}.`,
    anythingElse: 'Tell me about any other work, or tap Finish.',
    thereIsMore:
      'There is more than I can show at once. Ask again for the rest.',
    noted: 'Noted. Tell me what you would like done.',
    notedTooLate:
      'Noted. The lines already proposed keep their figures, which you can edit.',
    noWork:
      'I estimate renovation work. Tell me the room and what you would like done there.',
    examples: ['Redo the bathroom', 'Redo the kitchen', 'Repaint a bedroom'],
  },
  fr: {
    inRoom: (room, text) => `${room}\u00a0: ${text}`,
    proposing: rooms => `${rooms}\u00a0: voici les travaux, poste par poste.`,
    companions: labels => `J’ai ajouté ce qui va avec\u00a0: ${labels}.`,
    unlisted: labels =>
      `Hors catalogue, donc mes prix sont à vérifier\u00a0: ${labels}.`,
    repeats: labels =>
      `Nous avons déjà vu\u00a0: ${labels}. Vous pouvez modifier ou ajouter des lignes dans l’estimation.`,
    skipped: wishes =>
      `Je n’ai pas chiffré, car ce ne sont pas des travaux\u00a0: ${wishes}.`,
    anythingElse: 'Décrivez d’autres travaux, ou touchez Terminer.',
    thereIsMore:
      'Je ne peux pas tout afficher d’un coup. Redemandez pour avoir la suite.',
    noted: 'C’est noté. Dites-moi ce que vous voulez faire.',
    notedTooLate:
      'C’est noté. Les lignes déjà proposées gardent leurs chiffres, que vous pouvez modifier.',
    noWork:
      'J’estime des travaux de rénovation. Indiquez-moi la pièce et ce que vous voulez y faire.',
    examples: [
      'Refaire la salle de bains',
      'Refaire la cuisine',
      'Repeindre une chambre',
    ],
  },
};
