const en = {
  count_one: '{{count}} point to check',
  count_other: '{{count}} points to check',
  forgotten: 'Often forgotten',
  minimumCharge: 'Minimum charge',
  doubled: 'May be counted twice',
  unpriced: 'No price yet',
  notCounted: '{{quantity}}, left out of the total until it has a price.',
  more_one: 'And {{count}} more line',
  more_other: 'And {{count}} more lines',
  add: 'Add',
  addNamed: 'Add: {{title}}',
  price: 'Set a price',
  priceNamed: 'Set a price: {{title}}',
  dismiss: 'Dismiss',
  dismissNamed: 'Dismiss: {{title}}',
  dismissed: 'Dismissed for this project',
};

const fr: typeof en = {
  count_one: '{{count}} point à vérifier',
  count_other: '{{count}} points à vérifier',
  forgotten: 'Souvent oublié',
  minimumCharge: 'Minimum de facturation',
  doubled: 'Doublon possible',
  unpriced: 'À chiffrer',
  notCounted: '{{quantity}}, hors total tant que le prix manque.',
  more_one: 'Et {{count}} autre ligne',
  more_other: 'Et {{count}} autres lignes',
  add: 'Ajouter',
  addNamed: 'Ajouter : {{title}}',
  price: 'Chiffrer',
  priceNamed: 'Chiffrer : {{title}}',
  dismiss: 'Ignorer',
  dismissNamed: 'Ignorer : {{title}}',
  dismissed: 'Point ignoré pour ce projet',
};

export const checkStrings = { en, fr };
