import { buildRecords, type XmlFields } from '../formats/xml/build-xml';
import { runJobSync, type Job } from '../jobs/job';
import { buildPage } from './build-page';
import { getPathPaint, type PageColors, type PageScene, type ScenePath, type SceneText } from './page-scene';
import type { PrintLayout } from './print-layout';

// The margins are drawn inside each SVG, because the two platforms take them from different settings.
const STYLE_SHEET = `
@page { margin: 0 }
body { margin: 0 }
div + div { page-break-before: always }
svg { display: block; width: 100%; font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif }
`;

function getPathFields(scenePath: ScenePath, colors: PageColors): XmlFields {
  const { transform, fill, stroke, strokeWidth } = getPathPaint(scenePath, colors);
  return {
    '@d': scenePath.path,
    '@transform': transform,
    '@fill': fill,
    '@stroke': stroke,
    '@stroke-width': stroke && strokeWidth,
  };
}

function getTextFields({ text, x, y, fontSize, color, isBold, anchor }: SceneText, colors: PageColors): XmlFields {
  return {
    '@x': x.toFixed(2),
    '@y': y.toFixed(2),
    '@font-size': fontSize,
    '@font-weight': isBold ? 600 : undefined,
    '@text-anchor': anchor,
    '@fill': colors[color],
    '#text': text,
  };
}

function getSvgFields({ width, height, layers }: PageScene, colors: PageColors): XmlFields {
  return {
    '@viewBox': `0 0 ${width} ${height}`,
    '@stroke-linejoin': 'round',
    g: layers.map(({ paths, texts }) => ({
      path: paths.map((scenePath) => getPathFields(scenePath, colors)),
      text: texts.map((sceneText) => getTextFields(sceneText, colors)),
    })),
  };
}

/** Returns an HTML document with one SVG on each page, for the device to print to PDF. */
export function* buildPrintHtml(layout: PrintLayout, colors: PageColors): Job<string> {
  const pageIndexes = Array.from({ length: layout.pageCount }, (_value, index) => index);
  const pages = yield* buildRecords('div', pageIndexes, (pageIndex) => ({
    svg: getSvgFields(buildPage(layout, pageIndex), colors),
  }));
  const title = runJobSync(buildRecords('title', [layout.project.name], (name) => ({ '#text': name })));
  return `<!DOCTYPE html><html><head><meta charset="utf-8">${title}<style>${STYLE_SHEET}</style></head><body>${pages}</body></html>`;
}
