import { foldText, type Translated } from '@aplomb/core';

interface WorkKind extends Translated {
  pattern: RegExp;
}

const AIR_TO_WATER_HEAT_PUMP: WorkKind = {
  pattern: /(pompe a chaleur|\bpac) (a\w?r.{0,3}eau|double service)/,
  en: 'Install an air-to-water heat pump',
  fr: 'Installer une pompe à chaleur air/eau',
};

const ANY_HEAT_PUMP: WorkKind = {
  pattern: /une pompe a chaleur(?! geo)/,
  en: 'Install a heat pump',
  fr: 'Installer une pompe à chaleur',
};

/** The works that French certificates recommend. The first that matches wins, so the particular comes before the general. */
const WORK_KINDS: WorkKind[] = [
  {
    pattern: /sol\w+ (\S+ ){0,2}murs?\b.* par l.{0,2}ext.rieur/,
    en: 'Insulate the walls from outside',
    fr: 'Isoler les murs par l’extérieur',
  },
  {
    pattern: /sol\w+ (\S+ ){0,2}murs?\b.* par l.{0,3}nt.rieur/,
    en: 'Insulate the walls from inside',
    fr: 'Isoler les murs par l’intérieur',
  },
  {
    pattern: /sol\w+ (\S+ ){0,2}murs?\b/,
    en: 'Insulate the walls',
    fr: 'Isoler les murs',
  },
  {
    pattern: /sol\w+ (\S+ ){0,2}planchers? des combles/,
    en: 'Insulate the loft floor',
    fr: 'Isoler le plancher des combles',
  },
  {
    pattern: /sol\w+ (\S+ ){0,2}(rampants|combles amenage)/,
    en: 'Insulate the roof slopes',
    fr: 'Isoler les rampants de toiture',
  },
  {
    pattern: /sol\w+ (\S+ ){0,2}combles/,
    en: 'Insulate the loft',
    fr: 'Isoler les combles',
  },
  {
    pattern: /sol\w+ (\S+ ){0,2}toit(ure)?s?.terrasse/,
    en: 'Insulate the flat roof',
    fr: 'Isoler la toiture-terrasse',
  },
  {
    pattern: /sol\w+ (\S+ ){0,2}toit/,
    en: 'Insulate the roof',
    fr: 'Isoler la toiture',
  },
  {
    pattern: /sol\w+ (\S+ ){0,2}(plafond|planchers? haut)/,
    en: 'Insulate the ceilings',
    fr: 'Isoler les plafonds',
  },
  {
    pattern: /sol\w+ (\S+ ){0,2}plancher.*sous.?face/,
    en: 'Insulate the floor from below',
    fr: 'Isoler le plancher bas en sous-face',
  },
  {
    pattern: /sol\w+ (\S+ ){0,2}plancher/,
    en: 'Insulate the floor',
    fr: 'Isoler le plancher bas',
  },
  {
    pattern: /thermodynamique|appareil de type pompe a chaleur/,
    en: 'Fit a heat-pump water heater',
    fr: 'Installer un chauffe-eau thermodynamique',
  },
  {
    pattern: /(pompe a chaleur|\bpac) a\w{1,2}\W*air/,
    en: 'Install an air-to-air heat pump',
    fr: 'Installer une pompe à chaleur air/air',
  },
  AIR_TO_WATER_HEAT_PUMP,
  ANY_HEAT_PUMP,
  {
    pattern: /une chaudiere (a |au )?gaz a condensation/,
    en: 'Fit a condensing gas boiler',
    fr: 'Installer une chaudière gaz à condensation',
  },
  {
    pattern: /une chaudiere (\S+ ){0,2}granules/,
    en: 'Fit a wood-pellet boiler',
    fr: 'Installer une chaudière à granulés',
  },
  {
    pattern: /un poele a granules/,
    en: 'Fit a wood-pellet stove',
    fr: 'Installer un poêle à granulés',
  },
  {
    pattern: /\bun insert\b/,
    en: 'Fit a fireplace insert',
    fr: 'Installer un insert de cheminée',
  },
  {
    pattern: /robinets? thermostatique/,
    en: 'Fit thermostatic radiator valves',
    fr: 'Installer des robinets thermostatiques',
  },
  {
    pattern: /un chauffe.eau solaire/,
    en: 'Fit a solar water heater',
    fr: 'Installer un chauffe-eau solaire',
  },
  {
    pattern: /(?<!double ou )triple.vitrage/,
    en: 'Fit triple glazing',
    fr: 'Poser des fenêtres à triple vitrage',
  },
  {
    pattern: /double.vitrage/,
    en: 'Fit double glazing',
    fr: 'Poser des fenêtres à double vitrage',
  },
  {
    pattern: /(vmc|ventilation).* double.flux/,
    en: 'Fit heat-recovery ventilation',
    fr: 'Installer une VMC double flux',
  },
  // The ministry's own specimens spell it "hydroréglable".
  {
    pattern: /(vmc|ventilation).* hy[gd]ro/,
    en: 'Fit humidity-controlled ventilation',
    fr: 'Installer une VMC hygroréglable',
  },
  {
    pattern: /^(chang|remplac)\w+ (le|du) chauffe.eau\W*$/,
    en: 'Replace the water heater',
    fr: 'Remplacer le chauffe-eau',
  },
  {
    pattern: /^remplacer les portes par/,
    en: 'Replace the outside doors',
    fr: 'Remplacer les portes',
  },
  {
    pattern: /etancheite des (huisseries|menuiseries)/,
    en: 'Reseal the door and window frames',
    fr: 'Refaire l’étanchéité des huisseries',
  },
];

/** "Remplacer la chaudière par…" is named after what is fitted, not what is taken out. */
const WHAT_IS_REPLACED =
  /^\W*(remplac|chang)(?!er les portes par).* par (?=une? |des |du )/;

export function findWorkKind(printed: string): Translated | undefined {
  const fitted = foldText(printed).replace(WHAT_IS_REPLACED, '');
  return WORK_KINDS.find(({ pattern }) => pattern.test(fitted));
}

/** The kind of each work in a pack. Its hot-water row may name the heating row's heat pump more loosely. */
export function findWorkKinds(pack: string[]): (Translated | undefined)[] {
  const kinds = pack.map(findWorkKind);
  return kinds.includes(AIR_TO_WATER_HEAT_PUMP)
    ? kinds.map(kind =>
        kind === ANY_HEAT_PUMP ? AIR_TO_WATER_HEAT_PUMP : kind,
      )
    : kinds;
}
