import { defineConfig } from '@playwright/test';

import { previewConfig } from './e2e/support/preview-config';

export default defineConfig({ ...previewConfig, testDir: 'e2e', outputDir: 'build/e2e' });
