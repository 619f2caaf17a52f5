import type { Translated } from './languages';

// What screens, exports and shared pictures must all say in the same words.

export const NOT_A_QUOTE: Translated = {
  en: 'Estimate, not a quote',
  fr: 'Estimation, pas un devis',
};

export const ILLUSTRATIVE: Translated = {
  en: 'Illustrative, non-contractual',
  fr: 'Illustration non contractuelle',
};

export const DISCLAIMER: Translated = {
  en: 'This estimate is a guide for budgeting. It is not a contractor’s quote and binds no one. Amounts are in euros and exclude VAT. Quantities rest on the information given and on the stated assumptions, and must be checked on site. Real prices vary with the contractor, the building and the date. Brands are examples, and an equivalent may be fitted. Pictures of the result are made by AI, and are illustrative and non-contractual.',
  fr: 'Cette estimation sert à préparer un budget. Ce n’est pas un devis d’entreprise et elle n’engage personne. Les montants sont en euros hors taxes. Les quantités reposent sur les informations fournies et sur les hypothèses indiquées, et doivent être vérifiées sur place. Les prix réels varient selon l’entreprise, le bâtiment et la date. Les marques sont citées à titre d’exemple, et un équivalent peut être posé. Les images du résultat sont produites par une IA, à titre d’illustration non contractuelle.',
};
