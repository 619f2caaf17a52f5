import type { EstimateTotals, Formatter, RichBlock, Unit } from '@aplomb/core';
import type { PrintedCover, PrintedRendering } from '../ExportSource';
import type { Wording } from './wording';

// What a document says. The PDF and the workbook lay out the same report, so they cannot disagree.

export interface ReportLine {
  /** "2.1.3" */
  reference: string;
  label: string;
  description: string;
  /** "Marazzi or equivalent" */
  brand?: string;
  quality: string;
  quantity: number;
  unit: Unit;
  /** "18 m² = 9 m × 2.2 m − 1.8 m² door" */
  working?: string;
  hasAssumedQuantity: boolean;
  /** Absent on an item that is left to price, and throughout a bid sheet. */
  price?: { perUnit: number; total: number; origin?: string; caution: string };
}

/** A package. */
export interface Section {
  reference: string;
  name: string;
  description: RichBlock[];
  lines: ReportLine[];
  /** Absent while no line has a price. */
  subtotal?: number;
}

/** A zone of an estimate, or a trade of a bid sheet. */
export interface Chapter {
  reference: string;
  name: string;
  sections: Section[];
  subtotal?: number;
}

export interface ReportHeading {
  format: Formatter;
  words: Wording;
  title: string;
  projectName: string;
  city?: string;
  surfaceM2?: number;
  author: string;
  company?: string;
  date: string;
}

interface ReportBody extends ReportHeading {
  /** Stands at the foot of every page. */
  caveat: string;
  chapters: Chapter[];
  notes: string[];
}

export interface EstimateReport extends ReportBody {
  kind: 'estimate';
  totals: EstimateTotals;
  /** Says how many items are left to price, if any are. */
  leftToPrice?: string;
  disclaimer: string;
  cover?: PrintedCover;
  renderings: PrintedRendering[];
}

export interface BidReport extends ReportBody {
  kind: 'bid';
}

export type Report = EstimateReport | BidReport;

export function linesOf(chapters: Chapter[]): ReportLine[] {
  return chapters
    .flatMap(chapter => chapter.sections)
    .flatMap(section => section.lines);
}
