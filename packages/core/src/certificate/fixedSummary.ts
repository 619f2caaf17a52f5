import type { CertificateReply } from '../api';
import { Formatter } from '../format';
import type { EnergyClass, HeatLossElement } from '../records';
import type { Language, Translated } from '../vocabulary';

interface Wording {
  verdicts: Record<EnergyClass, string>;
  elements: Record<HeatLossElement, string>;
  rating(label: EnergyClass, verdict: string): string;
  energy(kwh: string): string;
  largestLoss(element: string, share: string): string;
}

const WORDINGS: Translated<Wording> = {
  en: {
    verdicts: {
      A: 'excellent',
      B: 'very good',
      C: 'good',
      D: 'average',
      E: 'poor',
      F: 'very poor',
      G: 'the worst rating',
    },
    elements: {
      walls: 'the walls',
      roof: 'the roof',
      floor: 'the floor',
      openings: 'the doors and windows',
      ventilation: 'ventilation and draughts',
      bridges: 'thermal bridges, where walls and floors meet',
    },
    rating: (label, verdict) =>
      `This home is rated ${label}, which is ${verdict}.`,
    energy: kwh => `It uses ${kwh} kWh of energy per m² a year.`,
    largestLoss: (element, share) =>
      `The largest share of its heat, ${share}, is lost through ${element}.`,
  },
  fr: {
    verdicts: {
      A: 'excellent',
      B: 'très bon',
      C: 'bon',
      D: 'moyen',
      E: 'médiocre',
      F: 'mauvais',
      G: 'la plus mauvaise note',
    },
    elements: {
      walls: 'les murs',
      roof: 'la toiture',
      floor: 'le plancher bas',
      openings: 'les portes et les fenêtres',
      ventilation: 'la ventilation et les courants d’air',
      bridges: 'les ponts thermiques, à la jonction des murs et des planchers',
    },
    rating: (label, verdict) =>
      `Ce logement est classé ${label}, ce qui est ${verdict}.`,
    energy: kwh => `Il consomme ${kwh} kWh d’énergie par m² et par an.`,
    largestLoss: (element, share) =>
      `La plus grande part de sa chaleur, ${share}, s’échappe par ${element}.`,
  },
};

export function fixedSummary(
  {
    label,
    kwhPerM2Year,
    heatLoss,
  }: Pick<CertificateReply, 'label' | 'kwhPerM2Year' | 'heatLoss'>,
  language: Language,
): string {
  const wording = WORDINGS[language];
  const format = new Formatter(language);
  const sentences = [wording.rating(label, wording.verdicts[label])];
  if (kwhPerM2Year !== undefined) {
    sentences.push(wording.energy(format.number(kwhPerM2Year)));
  }
  const [largest] = [...heatLoss].sort((a, b) => b.percent - a.percent);
  if (largest) {
    const share = format.percent(largest.percent / 100);
    sentences.push(
      wording.largestLoss(wording.elements[largest.element], share),
    );
  }
  return sentences.join(' ');
}
