import { ILLUSTRATIVE, type Language } from '@aplomb/core';
import type { Content } from 'pdfmake';
import { COLOURS } from '../colours';
import type { PrintedRendering } from '../ExportSource';
import type { EstimateReport } from '../report/Report';
import { joinWithDots, onOneLine } from '../text';
import { headed } from './blocks';
import { CONTENT_WIDTH, SMALL } from './styles';

/** Two fit on a page. */
const TALLEST_PICTURE = 300;

/** Lies over the cover, whose crop can cut off the label that a rendering carries. */
function illustrativeLabel(language: Language): Content {
  const padding = '\u00a0'.repeat(3);
  return {
    text: padding + ILLUSTRATIVE[language] + padding,
    relativePosition: { x: 8, y: -20 },
    noWrap: true,
    preserveLeadingSpaces: true,
    preserveTrailingSpaces: true,
    lineHeight: 1,
    bold: true,
    color: COLOURS.white,
    background: COLOURS.text,
  };
}

export function coverPicture({ cover, format }: EstimateReport): Content {
  if (!cover) {
    return [];
  }
  return [
    { image: cover.dataUrl, width: CONTENT_WIDTH },
    cover.isRendering ? illustrativeLabel(format.language) : [],
  ];
}

function figure(
  { dataUrl, prompt }: PrintedRendering,
  language: Language,
): Content {
  return {
    unbreakable: true,
    marginTop: 8,
    stack: [
      { image: dataUrl, fit: [CONTENT_WIDTH, TALLEST_PICTURE] },
      {
        ...SMALL,
        text: joinWithDots([onOneLine(prompt), ILLUSTRATIVE[language]]),
        marginTop: 5,
      },
    ],
  };
}

export function renderingPages({
  renderings,
  words,
  format,
}: EstimateReport): Content {
  const [first, ...others] = renderings.map(rendering =>
    figure(rendering, format.language),
  );
  return first ? [headed(words.estimate.renderings, first), ...others] : [];
}
