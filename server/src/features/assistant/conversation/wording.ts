import type { Translated } from '@aplomb/core';

interface Wording {
  inRoom(room: string, text: string): string;
  proposing(rooms: string): string;
  companions(labels: string): string;
  unlisted(labels: string): string;
  repeats(labels: string): string;
  anythingElse: string;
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
    anythingElse: 'Tell me about any other work, or tap Finish.',
    noted: 'Noted. Tell me what you would like done.',
    notedTooLate:
      'Noted for the next lines. Those already proposed keep their figures, which you can edit.',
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
    anythingElse: 'Décrivez d’autres travaux, ou touchez Terminer.',
    noted: 'C’est noté. Dites-moi ce que vous voulez faire.',
    notedTooLate:
      'C’est noté pour la suite. Les lignes déjà proposées gardent leurs chiffres, que vous pouvez modifier.',
    noWork:
      'J’estime des travaux de rénovation. Indiquez-moi la pièce et ce que vous voulez y faire.',
    examples: [
      'Refaire la salle de bains',
      'Refaire la cuisine',
      'Repeindre une chambre',
    ],
  },
};
