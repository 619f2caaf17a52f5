import { foldText, type RoomType } from '@aplomb/core';

function anyOf(words: string): RegExp {
  return new RegExp(`(?<![a-z])(?:${words})s?(?![a-z])`, 'g');
}

const STORAGE =
  'placard|plac|pl|rangement|rgt|rang|debarras|reduit|cave|grenier|comble|garage|remise|stockage|reserve|(?:walk.?in )?closet|clo|w\\.?i\\.?[cr]|walk.?in(?: wardrobe| robe)?|cupboard|cpd|storage|store ?room|linen|cellar|attic|loft';

/** A label that names two rooms, such as a kitchen-diner, takes the first type here. */
const ROOM_WORDS = Object.entries({
  bathroom:
    'salle ?de ?(?:bain|douche)|salle ?d.? ?eau|s\\.? ?d\\.? ?[be]|s\\.? ?de bain|s\\.? ?d.eau|bain|bath ?room|bath|shower ?room|wet ?room|en.?suite',
  kitchen: 'cuisine|cuis|kitchenette|kitchen',
  toilet:
    'w\\.? ?-?c|toilette|sanitaire|toilet|powder|cloak ?room|lavatory|rest ?room|wash ?room',
  living:
    'sejour|salon|salle ?a ?manger|s\\.?a\\.?m|piece (?:de vie|a vivre|principale)|repas|living|lounge|dining|diner|sitting|family|great room|drawing room|reception|breakfast',
  bedroom:
    'chambre|chbre|chb|ch|suite|bed ?room|bdrm|bed(?= ?\\d)|(?:master|guest) (?:bed|room)|nursery',
  hall: 'entree|couloir|degagement|degt|dgt|deg|palier|circulation|vestibule|sas|hall|hallway|entrance|entry|entryway|foyer|corridor|landing|lobby|passage',
  office: 'bureau|bibliotheque|office|study|den|library',
  utility:
    'buanderie|cellier|lingerie|chaufferie|local technique|utility|laundry|pantry|mud ?room|boiler room|mechanical',
  outdoor:
    'balcon|terrasse|loggia|jardin|porche|balcony|terrace|patio|deck|porch|garden',
  other: `${STORAGE}|dressing|atelier|mezzanine|veranda|piece|salle de (?:jeux|sport|reunion)|workshop|conservatory|sun ?room|play ?room|gym`,
}).map(([roomType, words]) => ({
  roomType: roomType as RoomType,
  pattern: anyOf(words),
}));

const STORAGE_WORDS = anyOf(STORAGE);

const QUALIFIERS = anyOf(
  "room|area|master|main|primary|guest|kid|double|single|half|open|plan(?= )|home|front|rear|covered|and|coin|espace|arriere|parentale?|parent|enfant|d'ami|ami|principale?|ouverte|equipee|americaine|couverte?|grande?|petite?|et|no?(?=\\W+\\d)|[a-d]$|one|two|three|four",
);

/** What has an area on a plan without being a room. */
const TOTALS = anyOf(
  'total|totale|habitable|carrez|shab|shon|shob|sdp|utile|emprise|plancher|annexe|terrain|parcelle|lot|logement|appartement|appt|maison|villa|studio|duplex|[tf][1-7]|type|\\d ?piece|rdc|rez|niveau|sous.sol|toiture|facade|echelle|gross|net|approx|approximate|internal|overall|floor area|living area(?= ?[:=])|(?:ground|first|second|upper|lower|main|top|1st|2nd) floor|level|apartment|flat|house|unit|plot|site|roof|scale',
);

const FITTINGS = anyOf(
  'carrelage|parquet|moquette|faience|peinture|beton|stratifie|pvc|lino|sol|mur|plafond|cloison|vitrage|baie|fenetre|porte|meuble|ilot|table|lit|armoire|evier|hotte|vers|acces|etage|hsp|surface|tile|carpet|wood|oak|vinyl|laminate|concrete|floor|flooring|wall|ceiling|glazing|window|door|island|sink|cabinet|tub|rug|desk|chair|fan|below|above|to|detail|elevation|section|coupe|rue|avenue|chemin|allee|residence|street|road|lane|etude',
);

function has(pattern: RegExp, text: string): boolean {
  return foldText(text).search(pattern) >= 0;
}

export function roomTypeOf(text: string): RoomType | undefined {
  return ROOM_WORDS.find(({ pattern }) => has(pattern, text))?.roomType;
}

export function isStorage(name: string): boolean {
  return roomTypeOf(name) === 'other' && has(STORAGE_WORDS, name);
}

export function isTotal(text: string): boolean {
  return has(TOTALS, text);
}

/** Furniture, a finish, a caption or an address, which may well mention a room. */
export function isFitting(text: string): boolean {
  return has(FITTINGS, text);
}

/** The words of a text that have no place in a room's name. */
export function strangeWords(text: string): string[] {
  const rest = [...ROOM_WORDS.map(({ pattern }) => pattern), QUALIFIERS].reduce(
    (left, pattern) => left.replace(pattern, ' '),
    foldText(text),
  );
  return rest.match(/[a-z]+/g) ?? [];
}
