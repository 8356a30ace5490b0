import { escapeText } from '../formats/shared/xml/build-xml';
import type { Job } from '../jobs/job';
import {
  getPathPaint,
  type PageColors,
  type PagedDocument,
  type PageScene,
  type ScenePath,
  type SceneText,
} from './page-scene';

// The margins are drawn inside each SVG, because the two platforms take them from different settings.
const STYLE_SHEET = `
@page { margin: 0 }
body { margin: 0 }
div + div { page-break-before: always }
svg { display: block; width: 100%; font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif }
`;

// The attributes hold only numbers and theme colours, so they need no escaping. The XML builder would take several
// times as long.
function formatPath(scenePath: ScenePath, colors: PageColors): string {
  const { transform, fill, stroke, strokeWidth } = getPathPaint(scenePath, colors);
  const transformAttribute = transform === undefined ? '' : ` transform="${transform}"`;
  const strokeAttributes = stroke === undefined ? '' : ` stroke="${stroke}" stroke-width="${strokeWidth}"`;
  return `<path d="${scenePath.path}"${transformAttribute} fill="${fill}"${strokeAttributes}/>`;
}

function formatText({ text, x, y, fontSize, color, isBold, isStruck, anchor }: SceneText, colors: PageColors): string {
  const position = `x="${x.toFixed(2)}" y="${y.toFixed(2)}"`;
  const font = `font-size="${fontSize}"${isBold ? ' font-weight="600"' : ''}`;
  const decoration = isStruck ? ' text-decoration="line-through"' : '';
  const anchorAttribute = anchor === undefined ? '' : ` text-anchor="${anchor}"`;
  return `<text ${position} ${font}${decoration}${anchorAttribute} fill="${colors[color]}">${escapeText(text)}</text>`;
}

function formatPage({ width, height, layers }: PageScene, colors: PageColors): string {
  const groups = layers.map(({ paths, texts }) => {
    const pathElements = paths.map((scenePath) => formatPath(scenePath, colors));
    const textElements = texts.map((sceneText) => formatText(sceneText, colors));
    return `<g>${pathElements.join('')}${textElements.join('')}</g>`;
  });
  return `<div><svg viewBox="0 0 ${width} ${height}" stroke-linejoin="round">${groups.join('')}</svg></div>`;
}

/** Returns an HTML document with one SVG on each page, for the device to print to PDF. */
export function* buildPrintHtml({ title, pageCount, buildPage }: PagedDocument, colors: PageColors): Job<string> {
  const pages: string[] = [];
  while (pages.length < pageCount) {
    pages.push(formatPage(buildPage(pages.length), colors));
    yield pages.length / pageCount;
  }
  const head = `<meta charset="utf-8"><title>${escapeText(title)}</title><style>${STYLE_SHEET}</style>`;
  return `<!DOCTYPE html><html><head>${head}</head><body>${pages.join('\n')}</body></html>`;
}
