import { chromium } from '@playwright/test';
import path from 'node:path';

import { darkColors, lightColors } from '@/theme';

import { previewConfig } from '../../e2e/support/preview-config';

const SIZE = 1024;
const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');

interface IconStyle {
  background: string | null;
  bar: string;
  foldOpacity: number;
  milestone: string;
  /** Android's launcher masks all but the middle 61% of an adaptive icon. */
  scale: number;
}

const ON_GREEN = { bar: lightColors.onAccent, foldOpacity: 0.42, milestone: darkColors.criticalDone };

const ICONS: Record<string, IconStyle> = {
  icon: { ...ON_GREEN, background: lightColors.accent, scale: 1 },
  'adaptive-icon': { ...ON_GREEN, background: null, scale: 0.64 },
  'monochrome-icon': { ...ON_GREEN, milestone: ON_GREEN.bar, background: null, scale: 0.64 },
  'splash-light': {
    background: null,
    bar: lightColors.accent,
    foldOpacity: 0.4,
    milestone: lightColors.criticalDone,
    scale: 0.9,
  },
  'splash-dark': {
    background: null,
    bar: darkColors.accent,
    foldOpacity: 0.4,
    milestone: darkColors.criticalDone,
    scale: 0.9,
  },
};

/** A ribbon folded into three Gantt bars, which ends at a milestone. */
function drawIcon({ background, bar, foldOpacity, milestone, scale }: IconStyle): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" viewBox="-512 -512 1024 1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${background ?? 'none'}"/>
    <g transform="scale(${scale})" fill="${bar}">
      <path d="M-128-134h130l-78 76h-130zM22 58h130l-78 76h-130z" opacity="${foldOpacity}"/>
      <path d="M-306-250h272a36 36 0 0 1 36 36v80h-308a36 36 0 0 1-36-36v-44a36 36 0 0 1 36-36z"/>
      <path d="M-206-58h322a36 36 0 0 1 36 36v80h-322a36 36 0 0 1-36-36z"/>
      <path d="M-56 134h192a36 36 0 0 1 36 36v44a36 36 0 0 1-36 36h-156a36 36 0 0 1-36-36z"/>
      <rect x="-54" y="-54" width="108" height="108" rx="18" fill="${milestone}" transform="translate(276 192) rotate(45)"/>
    </g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(previewConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, style] of Object.entries(ICONS)) {
    await page.setContent(`<body style="margin: 0">${drawIcon(style)}</body>`);
    // The App Store refuses an icon with an alpha channel.
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${name}.png`),
      omitBackground: style.background === null,
    });
  }
  await browser.close();
}

void renderIcons();
