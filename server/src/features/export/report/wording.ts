import type { Translated } from '@aplomb/core';

const en = {
  surface: 'Surface',
  author: 'Prepared by',
  summary: 'Summary',
  reference: 'No.',
  work: 'Work',
  description: 'Description',
  brand: 'Brand',
  quality: 'Quality',
  quantity: 'Quantity',
  unit: 'Unit',
  unitPrice: 'Unit price',
  lineTotal: 'Total',
  remarks: 'Notes',
  outdated: 'This description may be outdated.',
  workings: 'How the quantities were worked out',
  amount: 'Amount excl. VAT',
  subtotal: 'Subtotal',
  total: 'Total excl. VAT',
  noLines: 'No work is listed yet.',
  orEquivalent: (brand: string): string => `${brand} or equivalent`,
  page: (page: number, count: number): string => `Page ${page} of ${count}`,
  site: {
    sentence: (facts: string): string => `Site: ${facts}.`,
    floor: (floor: number): string =>
      floor === 0 ? 'ground floor' : `floor ${floor}`,
    lift: 'with a lift',
    noLift: 'no lift',
    occupied: 'occupied during the work',
    oldBuilding: 'old building',
    highCeilings: 'high ceilings',
  },
  estimate: {
    title: 'Estimate',
    chapter: 'Zone',
    summary: 'Summary by zone',
    notes: 'Assumptions',
    renderings: 'The expected result',
    contingency: 'Contingency',
    toPrice: 'To price',
    toReview: 'Price to review',
    pricePer: (unit: string): string => `Price per ${unit}`,
    leftToPrice: (count: number): string =>
      count === 1
        ? '1 item is left to price, and is not in the total.'
        : `${count} items are left to price, and are not in the total.`,
    scope:
      'Prices are for work supplied and fitted, excluding VAT, unless a line says otherwise.',
    margin: (rate: string): string =>
      `A contingency of ${rate} is added for what cannot be seen before the work starts.`,
    assumedQuantities: (lines: string): string =>
      `Quantities that rest on an assumed size, to be checked on site: ${lines}.`,
    priceOrigin: (origin: string, lines: string): string =>
      `Source of prices, ${lines}: ${origin}.`,
    namedLines: (references: string[]): string =>
      `${references.length === 1 ? 'line' : 'lines'} ${references.join(', ')}`,
    countedLines: (count: string): string => `${count} lines`,
    converted:
      'Quantities and unit prices are converted from metric and shown rounded. Totals use the exact figures.',
  },
  bid: {
    title: 'Bid sheet',
    chapter: 'Trade',
    summary: 'Your offer, by trade',
    notes: 'How to reply',
    caveat: 'Request for prices, not an order',
    contractor: 'Contractor',
    contractorFields: [
      'Company',
      'Phone or email',
      'Offer valid until',
      'Start date and duration',
    ],
    vat: 'VAT',
    vatRate: 'VAT (enter the rate)',
    totalWithVat: 'Total incl. VAT',
    instructions: [
      'Fill in the shaded boxes. Give a unit price for each line, supplied and fitted, excluding VAT, unless the line says otherwise.',
      'Quantities are a guide. Check them on site, and say which ones you would change.',
      'Brands show the level that is expected. Name any equivalent that you offer.',
      'List separately what you leave out, and any other work that you find necessary.',
    ],
  },
};

export type Wording = typeof en;

const fr: Wording = {
  surface: 'Surface',
  author: 'Établie par',
  summary: 'Récapitulatif',
  reference: 'N°',
  work: 'Désignation',
  description: 'Description',
  brand: 'Marque',
  quality: 'Gamme',
  quantity: 'Quantité',
  unit: 'Unité',
  unitPrice: 'Prix unitaire',
  lineTotal: 'Total',
  remarks: 'Remarques',
  outdated: 'Ce descriptif n’est peut-être plus à jour.',
  workings: 'Détail du métré',
  amount: 'Montant HT',
  subtotal: 'Sous-total',
  total: 'Total HT',
  noLines: 'Aucun poste pour le moment.',
  orEquivalent: brand => `${brand} ou équivalent`,
  page: (page, count) => `Page ${page} sur ${count}`,
  site: {
    sentence: facts => `Chantier\u00a0: ${facts}.`,
    floor: floor => (floor === 0 ? 'rez-de-chaussée' : `étage ${floor}`),
    lift: 'avec ascenseur',
    noLift: 'sans ascenseur',
    occupied: 'occupé pendant les travaux',
    oldBuilding: 'bâti ancien',
    highCeilings: 'grande hauteur sous plafond',
  },
  estimate: {
    title: 'Estimation',
    chapter: 'Zone',
    summary: 'Récapitulatif par zone',
    notes: 'Hypothèses',
    renderings: 'Le résultat attendu',
    contingency: 'Imprévus',
    toPrice: 'À chiffrer',
    toReview: 'Prix à vérifier',
    pricePer: unit => `Prix au ${unit}`,
    leftToPrice: count =>
      count === 1
        ? '1 poste reste à chiffrer et n’est pas dans le total.'
        : `${count} postes restent à chiffrer et ne sont pas dans le total.`,
    scope:
      'Les prix s’entendent fourniture et pose, hors taxes, sauf mention contraire sur la ligne.',
    margin: rate =>
      `Une provision de ${rate} est ajoutée pour ce qui ne se voit pas avant le début des travaux.`,
    assumedQuantities: lines =>
      `Quantités fondées sur une dimension supposée, à vérifier sur place\u00a0: ${lines}.`,
    priceOrigin: (origin, lines) =>
      `Origine des prix, ${lines}\u00a0: ${origin}.`,
    namedLines: references =>
      `${references.length === 1 ? 'ligne' : 'lignes'} ${references.join(', ')}`,
    countedLines: count => `${count} lignes`,
    converted:
      'Les quantités et prix unitaires sont convertis du système métrique et affichés arrondis. Les totaux sont calculés sur les valeurs exactes.',
  },
  bid: {
    title: 'Demande de prix',
    chapter: 'Métier',
    summary: 'Votre offre, par métier',
    notes: 'Pour répondre',
    caveat: 'Demande de prix, sans valeur de commande',
    contractor: 'Entreprise',
    contractorFields: [
      'Raison sociale',
      'Téléphone ou e-mail',
      'Offre valable jusqu’au',
      'Date de début et durée',
    ],
    vat: 'TVA',
    vatRate: 'TVA (indiquez le taux)',
    totalWithVat: 'Total TTC',
    instructions: [
      'Remplissez les cases teintées. Indiquez pour chaque ligne un prix unitaire hors taxes, fourniture et pose, sauf mention contraire.',
      'Les quantités sont indicatives. Vérifiez-les sur place et signalez celles que vous modifieriez.',
      'Les marques situent le niveau attendu. Précisez tout équivalent que vous proposez.',
      'Listez à part ce que vous excluez, et les autres travaux que vous jugez nécessaires.',
    ],
  },
};

export const WORDING: Translated<Wording> = { en, fr };
