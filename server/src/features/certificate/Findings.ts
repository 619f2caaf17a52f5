import type {
  CertificateReply,
  EnergyClass,
  HeatLoss,
  WorksPack,
} from '@aplomb/core';

export interface PrintedWork {
  printed: string;
  isForCoOwnership: boolean;
}

export interface PrintedPack extends Omit<WorksPack, 'works'> {
  works: PrintedWork[];
}

/** What was read of a certificate and passed the checks. */
export interface Findings {
  label?: EnergyClass;
  ghgClass?: EnergyClass;
  kwhPerM2Year?: number;
  surfaceM2?: number;
  /** Primary energy for the whole home, which `kwhPerM2Year` is checked against. */
  kwhPerYear?: number;
  heatLoss: HeatLoss[];
  packs: PrintedPack[];
}

export const NO_FINDINGS: Findings = { heatLoss: [], packs: [] };

/** The pages that our code could not read, as a model takes them. */
export interface Excerpt {
  text: string;
  images: Uint8Array[];
}

export interface DocumentReading {
  pages: number;
  findings: Findings;
  unread?: Excerpt;
}

/** What a summary is written from. */
export type Facts = Omit<CertificateReply, 'summary' | 'packs' | 'pages'>;
