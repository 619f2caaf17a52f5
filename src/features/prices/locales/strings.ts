const en = {
  title: 'Prices',
  search: 'Search the price book',
  show: 'Show',
  filters: { all: 'Price book', mine: 'My prices' },
  about:
    'National prices for France, excl. VAT, supplied and fitted unless stated. Compiled by AI from published figures: a guide, not a quote.',
  national:
    'National prices, {{date}}. An estimate adjusts them to its place and site.',
  serviceCount_one: '{{count}} service',
  serviceCount_other: '{{count}} services',
  range: '{{low}} to {{high}}',
  pricesIn: 'In {{unit}}, excl. VAT',
  priceAt: '{{quality}} price',
  inBook: 'Book: {{price}}',
  brand: '{{brand}} or equivalent',
  outOfOrder: 'Review these prices: they should rise from economy to premium.',
  noMatch: {
    title: 'No service found',
    all: 'Try another word, such as “tiles” or “socket”.',
    mine: 'None of your prices matches. Look in the price book.',
  },
  noneOfMine: {
    title: 'No prices of your own yet',
    message:
      'Open a service and set your price, or save one from a line of an estimate.',
  },
  mine: {
    title: 'My price',
    set: 'Set my price',
    change: 'Change my price',
    remove: 'Remove my price',
    saveFromLine: 'Save as my price',
    saved: 'This is your price. New lines will use it.',
    hint: 'Excl. VAT. One price is enough: a level left empty takes its neighbour’s.',
    effect:
      'New lines use your price as it is, whatever the place and site. Lines already in an estimate do not change.',
  },
};

const fr: typeof en = {
  title: 'Prix',
  search: 'Rechercher un ouvrage',
  show: 'Afficher',
  filters: { all: 'Base de prix', mine: 'Mes prix' },
  about:
    'Prix nationaux HT, fourniture et pose sauf mention contraire. Compilés par IA d’après des prix publiés : des repères, pas un devis.',
  national:
    'Prix nationaux, {{date}}. L’estimation les ajuste au lieu et au chantier.',
  serviceCount_one: '{{count}} ouvrage',
  serviceCount_other: '{{count}} ouvrages',
  range: '{{low}} à {{high}}',
  pricesIn: 'En {{unit}}, hors taxes',
  priceAt: 'Prix {{quality}}',
  inBook: 'Base : {{price}}',
  brand: '{{brand}} ou équivalent',
  outOfOrder:
    'Vérifiez ces prix : ils devraient croître de la gamme éco à la gamme premium.',
  noMatch: {
    title: 'Aucun ouvrage trouvé',
    all: 'Essayez un autre mot, comme « carrelage » ou « prise ».',
    mine: 'Aucun de vos prix ne correspond. Cherchez dans la base de prix.',
  },
  noneOfMine: {
    title: 'Aucun prix personnel',
    message:
      'Ouvrez un ouvrage pour saisir votre prix, ou enregistrez-le depuis une ligne d’estimation.',
  },
  mine: {
    title: 'Mon prix',
    set: 'Saisir mon prix',
    change: 'Modifier mon prix',
    remove: 'Retirer mon prix',
    saveFromLine: 'Ajouter à mes prix',
    saved: 'C’est votre prix. Les nouvelles lignes le reprendront.',
    hint: 'Hors taxes. Un seul prix suffit : une gamme laissée vide reprend celui de sa voisine.',
    effect:
      'Les nouvelles lignes reprennent votre prix tel quel, quels que soient le lieu et le chantier. Les lignes existantes ne changent pas.',
  },
};

export const pricesStrings = { en, fr };
