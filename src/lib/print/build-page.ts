import { buildChartLayers } from './chart-layers';
import { buildFooterLayer } from './footer-layer';
import { buildLabelLayer } from './label-layer';
import type { PagedDocument, PageScene } from './page-scene';
import { getPageContent, PAPER_SIZES, type PaperName, type PrintLayout } from './print-layout';
import { buildTableLayer } from './table-layer';
import { buildTitleLayer } from './title-layer';

export function buildPage(layout: PrintLayout, pageIndex: number): PageScene {
  const content = getPageContent(layout, pageIndex);
  return {
    width: layout.pageWidth,
    height: layout.pageHeight,
    layers: [
      ...buildChartLayers(layout, content),
      buildLabelLayer(layout, content),
      buildTableLayer(layout, content),
      buildTitleLayer(layout),
      buildFooterLayer(layout, pageIndex),
    ],
  };
}

export function createChartDocument(layout: PrintLayout, paper: PaperName): PagedDocument {
  return {
    title: layout.project.name,
    paperSize: PAPER_SIZES[paper],
    pageCount: layout.pageCount,
    buildPage: (pageIndex) => buildPage(layout, pageIndex),
  };
}
