const en = {
  blank: { title: 'Blank line', detail: 'Your own wording and price' },
  book: {
    title: 'From the price book',
    detail: 'One service, measured for its zone',
    usual: 'Usual work here',
    noMatch: 'No service found. Try another word, or add a blank line.',
    newLineIn: 'New line · {{zone}}',
    add: 'Add the line',
  },
  room: {
    title: 'Add a room',
    detail: 'Its usual work, measured and priced',
    type: 'Type of room',
    name: 'Name',
    size: 'Size',
    sizeModes: { area: 'By area', sides: 'By dimensions' },
    areaM2: 'Floor area',
    lengthM: 'Length',
    widthM: 'Width',
    heightM: 'Height',
    assumed: 'A grey figure is assumed until you type your own.',
    scope: 'Scope of the work',
    scopes: {
      refresh: 'Freshens up what is there, and keeps the fittings and floor.',
      renovate: 'Replaces the fittings and finishes.',
      gut: 'Starts again from scratch, pipes and wiring included.',
    },
    subtotal: 'Subtotal excl. VAT',
    add_one: 'Add {{count}} line',
    add_other: 'Add {{count}} lines',
    added: '“{{name}}” added',
  },
};

const fr: typeof en = {
  blank: { title: 'Ligne libre', detail: 'Votre désignation et votre prix' },
  book: {
    title: 'Depuis la base de prix',
    detail: 'Un ouvrage, métré pour sa zone',
    usual: 'Travaux courants ici',
    noMatch:
      'Aucun ouvrage trouvé. Essayez un autre mot, ou ajoutez une ligne libre.',
    newLineIn: 'Nouvelle ligne · {{zone}}',
    add: 'Ajouter la ligne',
  },
  room: {
    title: 'Ajouter une pièce',
    detail: 'Ses travaux courants, métrés et chiffrés',
    type: 'Type de pièce',
    name: 'Nom',
    size: 'Taille',
    sizeModes: { area: 'Surface', sides: 'Dimensions' },
    areaM2: 'Surface au sol',
    lengthM: 'Longueur',
    widthM: 'Largeur',
    heightM: 'Hauteur',
    assumed: 'Sans saisie de votre part, la valeur en gris est retenue.',
    scope: 'Ampleur des travaux',
    scopes: {
      refresh: 'Remet au propre, en gardant les équipements et le sol.',
      renovate: 'Remplace les équipements et les revêtements.',
      gut: 'Reprend tout à neuf, plomberie et électricité comprises.',
    },
    subtotal: 'Sous-total HT',
    add_one: 'Ajouter {{count}} ligne',
    add_other: 'Ajouter {{count}} lignes',
    added: 'Pièce « {{name}} » ajoutée',
  },
};

export const addingStrings = { en, fr };
