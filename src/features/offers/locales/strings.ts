const en = {
  title: 'Contractor offers',
  invitation: 'Compare their quotes',
  count_one: '{{count}} offer',
  count_other: '{{count}} offers',
  add: 'Add an offer',
  edit: 'Edit offer',
  empty: {
    title: 'No offers yet',
    message:
      'Enter each contractor’s quote to compare them over the same work, without VAT.',
    action: 'Enter your first offer',
  },
  bidSheet: {
    title: 'Ask for quotes',
    detail: 'A bid sheet with quantities and no prices',
  },
  likeForLike: 'Like for like, excl. VAT',
  asQuoted: 'As quoted, excl. VAT',
  nothingToCompare: 'The estimate has none of these trades yet.',
  partlyEstimated: '{{quoted}} quoted, the rest at your estimate',
  withoutExtras: '{{quoted}} quoted, with work that is not in the estimate',
  leavesOut_one:
    '{{contractor}} leaves out {{trades}}. With it at your estimate, the offer comes to {{total}}.',
  leavesOut_other:
    '{{contractor}} leaves out {{trades}}. With them at your estimate, the offer comes to {{total}}.',
  lumpSum: 'Lump sum',
  expected: 'Expected {{low}} to {{high}}',
  countedAt: 'Counted at your estimate: {{estimate}}',
  verdicts: {
    within: 'In range',
    below: 'Below range',
    above: 'Above range',
    notQuoted: 'Not quoted',
    notAsked: 'Not asked for',
    notInEstimate: 'Not in the estimate',
  },
  ask: 'Ask this contractor',
  questions: {
    notQuoted: '{{trades}}: can you price this work, including “{{mainWork}}”?',
    below:
      '{{trades}}: the price is unusually low. Does it include “{{mainWork}}”, with the materials supplied?',
    above:
      '{{trades}}: the price is unusually high. Which products and what work does it cover?',
    notInEstimate: '{{trades}}: what does this cover, and why is it needed?',
    lumpSum: 'Can you break the lump sum down by trade?',
    fullVat:
      'Why is VAT at 20%? Most work on a home over two years old takes 10% or 5.5%.',
    expired: 'The quote is over three months old. Do its prices still hold?',
    insurance:
      'Can you send your ten-year insurance certificate, a start date and the payment schedule?',
  },
  dated: 'Quote of {{date}}',
  vatRemoved: 'Typed with {{rate}} VAT, shown without.',
  openQuote: 'Open the quote',
  delete: {
    title: 'Delete this offer?',
    message:
      'The offer from {{contractor}} and its attached quote will be removed.',
  },
  form: {
    contractor: 'Contractor',
    date: 'Date of the quote',
    dateOrder: 'Day/month/year',
    pricing: 'How it is priced',
    pricings: { byTrade: 'By trade', lumpSum: 'One lump sum' },
    trades: {
      byTrade: 'Trades asked for',
      lumpSum: 'Trades that the sum covers',
    },
    addTrade: 'Another trade',
    vat: 'I am typing amounts',
    withoutVat: 'Without VAT',
    withVat: 'With {{rate}} VAT',
    netEuros: '€ excl. VAT',
    grossEuros: '€ incl. VAT',
    amount: 'Amount',
    amountFor: '{{trade}} amount',
    note: 'Note',
    quote: 'The quote',
    pdf: 'PDF',
    photo: 'Photo',
    removeQuote: 'Remove',
  },
  mistakes: {
    badDate: 'Enter a date such as 31/01/2027.',
    noTrade: 'Tick at least one trade.',
    noAmount: 'Enter at least one amount.',
  },
};

const fr: typeof en = {
  title: 'Devis reçus',
  invitation: 'Comparez-les à l’estimation',
  count_one: '{{count}} devis',
  count_other: '{{count}} devis',
  add: 'Ajouter un devis',
  edit: 'Modifier le devis',
  empty: {
    title: 'Aucun devis',
    message:
      'Saisissez le devis de chaque entreprise pour les comparer à travaux égaux, hors taxes.',
    action: 'Saisir un premier devis',
  },
  bidSheet: {
    title: 'Demander des devis',
    detail: 'Une demande de prix à faire remplir',
  },
  likeForLike: 'À travaux égaux, HT',
  asQuoted: 'Montants des devis, HT',
  nothingToCompare: 'L’estimation ne contient encore aucun de ces métiers.',
  partlyEstimated: '{{quoted}} au devis, le reste selon votre estimation',
  withoutExtras: '{{quoted}} au devis, avec des travaux hors estimation',
  leavesOut_one:
    '{{contractor}} ne chiffre pas ce métier : {{trades}}. En le comptant selon votre estimation, le devis atteint {{total}}.',
  leavesOut_other:
    '{{contractor}} ne chiffre pas ces métiers : {{trades}}. En les comptant selon votre estimation, le devis atteint {{total}}.',
  lumpSum: 'Forfait global',
  expected: 'Attendu : de {{low}} à {{high}}',
  countedAt: 'Compté selon votre estimation : {{estimate}}',
  verdicts: {
    within: 'Dans la fourchette',
    below: 'En dessous',
    above: 'Au-dessus',
    notQuoted: 'Non chiffré',
    notAsked: 'Non demandé',
    notInEstimate: 'Hors estimation',
  },
  ask: 'À demander à l’entreprise',
  questions: {
    notQuoted:
      '{{trades}} : pouvez-vous chiffrer ces travaux, dont « {{mainWork}} » ?',
    below:
      '{{trades}} : le prix est anormalement bas. Comprend-il « {{mainWork}} », fournitures incluses ?',
    above:
      '{{trades}} : le prix est anormalement élevé. Quels produits et quels travaux couvre-t-il ?',
    notInEstimate:
      '{{trades}} : que couvre ce poste, et pourquoi est-il nécessaire ?',
    lumpSum: 'Pouvez-vous détailler le forfait par métier ?',
    fullVat:
      'Pourquoi une TVA à 20 % ? Dans un logement de plus de deux ans, la plupart des travaux sont à 10 % ou 5,5 %.',
    expired:
      'Ce devis a plus de trois mois. Ses prix sont-ils toujours valables ?',
    insurance:
      'Pouvez-vous fournir votre attestation d’assurance décennale, une date de début et l’échéancier de paiement ?',
  },
  dated: 'Devis du {{date}}',
  vatRemoved: 'Saisi avec une TVA à {{rate}}, affiché hors taxes.',
  openQuote: 'Ouvrir le devis',
  delete: {
    title: 'Supprimer ce devis ?',
    message: 'Le devis de {{contractor}} et sa pièce jointe seront supprimés.',
  },
  form: {
    contractor: 'Entreprise',
    date: 'Date du devis',
    dateOrder: 'Jour/mois/année',
    pricing: 'Mode de chiffrage',
    pricings: { byTrade: 'Par métier', lumpSum: 'Au forfait' },
    trades: {
      byTrade: 'Métiers demandés',
      lumpSum: 'Métiers compris dans le forfait',
    },
    addTrade: 'Autre métier',
    vat: 'Je saisis des montants',
    withoutVat: 'Hors taxes',
    withVat: 'TTC, TVA à {{rate}}',
    netEuros: '€ HT',
    grossEuros: '€ TTC',
    amount: 'Montant',
    amountFor: 'Montant : {{trade}}',
    note: 'Note',
    quote: 'Le devis',
    pdf: 'PDF',
    photo: 'Photo',
    removeQuote: 'Retirer',
  },
  mistakes: {
    badDate: 'Saisissez une date comme 31/01/2027.',
    noTrade: 'Cochez au moins un métier.',
    noAmount: 'Saisissez au moins un montant.',
  },
};

export const offersStrings = { en, fr };
