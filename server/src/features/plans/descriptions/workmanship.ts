import type { Trade, Translated } from '@aplomb/core';

/** What good work means in each trade. The wording is fixed, so that no standard is ever made up. */
export const WORKMANSHIP: Translated<Record<Trade, string[]>> = {
  en: {
    siteSetup: [
      'Floors, shared areas and whatever stays are protected before work starts.',
      'The site is left tidy every evening.',
    ],
    stripOut: [
      'Water, gas and power are shut off and made safe first.',
      'Nothing that may bear a load is removed without a structural check.',
      'Waste is sorted and taken to a licensed site.',
    ],
    masonry: [
      'The structure is propped before any opening is cut.',
      'Load-bearing work follows a structural engineer’s study.',
    ],
    roof: [
      'The building is kept watertight throughout.',
      'Any flat roof is waterproofed to DTU 43.1.',
    ],
    facade: [
      'Walls are sounded, cleaned and repaired before coating.',
      'No coating is applied in frost, rain or strong sun.',
    ],
    windows: [
      'Frames are set plumb and level, and sealed against air and water.',
      'Sashes and hardware are adjusted at handover.',
    ],
    insulation: [
      'Insulation is continuous, dry and uncompressed.',
      'The vapour barrier is on the warm side, with taped joints.',
    ],
    partitions: [
      'Plasterboard is fixed and jointed to DTU 25.41.',
      'Wet rooms get moisture-resistant boards.',
    ],
    joinery: [
      'Timber is stored dry and fitted plumb, with even gaps.',
      'Doors and hardware are adjusted at handover.',
    ],
    electrics: [
      'The installation complies with NF C 15-100.',
      'Circuits are tested, and labelled at the consumer unit.',
    ],
    plumbing: [
      'Pipes are pressure-tested before they are covered.',
      'Wastes run to a steady fall, and each fitting can be shut off.',
    ],
    heating: [
      'Output is sized on the heat loss left after any insulation.',
      'The system is commissioned and shown to the owner.',
    ],
    ventilation: [
      'Ducts are airtight and discharge outdoors.',
      'Air flows are measured at handover.',
    ],
    tiling: [
      'Surfaces are sound, flat, dry and primed.',
      'Tiles are fixed to DTU 52.2, to an agreed layout.',
      'Inside corners get a flexible sealant.',
    ],
    sanitary: [
      'Fittings are set level on supports that can bear them, and sealed.',
      'Every connection is checked for leaks.',
    ],
    kitchen: [
      'Units are levelled, aligned and fixed to the wall.',
      'Cut edges of worktops are sealed against water.',
    ],
    painting: [
      'Surfaces are prepared and painted to DTU 59.1.',
      'Colours are agreed on samples.',
    ],
    floors: [
      'The base is checked for flatness and moisture before laying.',
      'Coverings rest in the room first, and are laid with the gaps that their maker asks for.',
    ],
    outdoor: [
      'Surfaces fall away from the building.',
      'Buried services are located before any digging.',
    ],
    other: ['Products are used as their makers instruct.'],
  },
  fr: {
    siteSetup: [
      'Sols, parties communes et ouvrages conservés protégés avant tout travail.',
      'Chantier rangé chaque soir.',
    ],
    stripOut: [
      'Eau, gaz et électricité coupés et mis en sécurité au préalable.',
      'Aucun élément susceptible d’être porteur n’est déposé sans vérification.',
      'Déchets triés et évacués en filière agréée.',
    ],
    masonry: [
      'Étaiement avant tout percement.',
      'Ouvrages porteurs réalisés selon l’étude de structure.',
    ],
    roof: [
      'Bâtiment maintenu hors d’eau pendant les travaux.',
      'Étanchéité des éventuelles toitures-terrasses selon le DTU 43.1.',
    ],
    facade: [
      'Supports sondés, nettoyés et réparés avant revêtement.',
      'Aucune application par gel, pluie ou fort soleil.',
    ],
    windows: [
      'Dormants posés d’aplomb et de niveau, étanches à l’air et à l’eau.',
      'Ouvrants et quincaillerie réglés à la réception.',
    ],
    insulation: [
      'Isolant continu, sec et non comprimé.',
      'Pare-vapeur côté chaud, à joints adhésivés.',
    ],
    partitions: [
      'Plaques de plâtre posées et jointoyées selon le DTU 25.41.',
      'Plaques hydrofuges dans les pièces humides.',
    ],
    joinery: [
      'Bois stockés au sec et posés d’aplomb, à jeux réguliers.',
      'Portes et quincaillerie réglées à la réception.',
    ],
    electrics: [
      'Installation conforme à la norme NF C 15-100.',
      'Circuits essayés et repérés au tableau.',
    ],
    plumbing: [
      'Canalisations essayées sous pression avant d’être recouvertes.',
      'Évacuations à pente régulière, et robinet d’arrêt par appareil.',
    ],
    heating: [
      'Puissance calculée sur les déperditions après isolation.',
      'Mise en service et prise en main avec le maître d’ouvrage.',
    ],
    ventilation: [
      'Gaines étanches, avec rejet à l’extérieur.',
      'Débits mesurés à la réception.',
    ],
    tiling: [
      'Supports sains, plans, secs et primairisés.',
      'Pose collée selon le DTU 52.2, sur calepinage validé.',
      'Joint souple dans les angles rentrants.',
    ],
    sanitary: [
      'Appareils posés de niveau sur des supports adaptés, avec joints d’étanchéité.',
      'Étanchéité de chaque raccordement contrôlée.',
    ],
    kitchen: [
      'Meubles mis de niveau, alignés et fixés au mur.',
      'Découpes du plan de travail protégées de l’eau.',
    ],
    painting: [
      'Supports préparés et peints selon le DTU 59.1.',
      'Teintes validées sur échantillons.',
    ],
    floors: [
      'Planéité et humidité du support contrôlées avant la pose.',
      'Revêtements acclimatés dans la pièce, puis posés avec les jeux prescrits par le fabricant.',
    ],
    outdoor: [
      'Pentes dirigées à l’opposé du bâtiment.',
      'Réseaux enterrés repérés avant tout terrassement.',
    ],
    other: ['Produits mis en œuvre selon les prescriptions des fabricants.'],
  },
};
