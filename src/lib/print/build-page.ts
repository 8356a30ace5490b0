import { buildChartLayers } from './chart-layers';
import { buildFooterLayer } from './footer-layer';
import { buildLabelLayer } from './label-layer';
import type { PageScene } from './page-scene';
import { getPageContent, type PrintLayout } from './print-layout';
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
