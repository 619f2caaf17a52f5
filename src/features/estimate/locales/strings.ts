import { addingStrings } from './adding';
import { checkStrings } from './checks';

const en = {
  ...addingStrings.en,
  checks: checkStrings.en,
  title: 'Estimate',
  add: 'Add to the estimate',
  newLine: 'New line',
  editLine: 'Edit line',
  lineDeleted: '“{{label}}” deleted',
  deleteZone: {
    action: 'Delete “{{name}}”',
    title: 'Delete “{{name}}”?',
    message_one: 'Its line goes with it.',
    message_other: 'Its {{count, number}} lines go with it.',
    done: '“{{name}}” deleted',
  },
  empty: {
    title: 'No lines yet',
    message: 'Add a room in a few taps, or describe the work to the assistant.',
    action: 'Add work',
  },
  groupings: { zone: 'By zone', trade: 'By trade' },
  subtotal: 'Subtotal',
  contingency: 'Contingency ({{rate}})',
  total: 'Total excl. VAT',
  brand: '{{brand}} or equivalent',
  aiPrice: 'AI price',
  review: 'To review',
  leftToPrice_one: '{{count}} item is left to price, and is not in the total.',
  leftToPrice_other:
    '{{count}} items are left to price, and are not in the total.',
  setQuality: {
    title: 'Set every line to {{quality}}?',
    message:
      'Prices and brands follow, and the total becomes {{total}} excl. VAT.',
    confirm: 'Set every line',
  },
  form: {
    label: 'Label',
    description: 'Description',
    quantity: 'Quantity',
    unit: 'Unit',
    quality: 'Quality',
    brand: 'Brand',
    zone: 'Zone',
    package: 'Package',
    newZone: 'New zone',
    zoneName: 'Name of the zone',
    lineTotal: 'Line total',
  },
};

const fr: typeof en = {
  ...addingStrings.fr,
  checks: checkStrings.fr,
  title: 'Estimation',
  add: 'Ajouter à l’estimation',
  newLine: 'Nouvelle ligne',
  editLine: 'Modifier la ligne',
  lineDeleted: 'Ligne « {{label}} » supprimée',
  deleteZone: {
    action: 'Supprimer « {{name}} »',
    title: 'Supprimer « {{name}} » ?',
    message_one: 'Sa ligne sera aussi supprimée.',
    message_other: 'Ses {{count, number}} lignes seront aussi supprimées.',
    done: 'Zone « {{name}} » supprimée',
  },
  empty: {
    title: 'Aucune ligne',
    message:
      'Ajoutez une pièce en quelques gestes, ou décrivez les travaux à l’assistant.',
    action: 'Ajouter des travaux',
  },
  groupings: { zone: 'Par zone', trade: 'Par métier' },
  subtotal: 'Sous-total',
  contingency: 'Imprévus ({{rate}})',
  total: 'Total HT',
  brand: '{{brand}} ou équivalent',
  aiPrice: 'Prix IA',
  review: 'À vérifier',
  leftToPrice_one:
    '{{count}} poste reste à chiffrer et n’est pas dans le total.',
  leftToPrice_other:
    '{{count}} postes restent à chiffrer et ne sont pas dans le total.',
  setQuality: {
    title: 'Tout passer en {{quality}} ?',
    message:
      'Les prix et les marques suivent, et le total passe à {{total}} HT.',
    confirm: 'Tout modifier',
  },
  form: {
    label: 'Désignation',
    description: 'Description',
    quantity: 'Quantité',
    unit: 'Unité',
    quality: 'Gamme',
    brand: 'Marque',
    zone: 'Zone',
    package: 'Lot',
    newZone: 'Nouvelle zone',
    zoneName: 'Nom de la zone',
    lineTotal: 'Total de la ligne',
  },
};

export const estimateStrings = { en, fr };
