import { defineConfig } from '@playwright/test';

import { previewConfig } from '../../e2e/support/preview-config';

export default defineConfig({
  ...previewConfig,
  testDir: 'scenes',
  testMatch: '*.ts',
  outputDir: '../../build/screenshot-runs',
  fullyParallel: true,
  use: { ...previewConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'phone', grepInvert: /@wide/ },
    { name: 'small', grepInvert: /@wide/, use: { viewport: { width: 320, height: 568 } } },
    { name: 'landscape', grep: /@wide/, use: { viewport: { width: 844, height: 390 } } },
    { name: 'tablet', grep: /@wide/, use: { viewport: { width: 1180, height: 820 }, deviceScaleFactor: 1 } },
  ],
});
