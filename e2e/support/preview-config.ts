import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PORT = process.env.PREVIEW_PORT ?? '4173';

function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (chromiumPath === undefined) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return chromiumPath;
}

/** A phone-sized touch browser on the exported preview, or on the running server that PREVIEW_URL names. */
export const previewConfig: PlaywrightTestConfig = {
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  forbidOnly: !!process.env.CI,
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run -s build:preview && npx serve build/preview --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PORT}`,
        cwd: PROJECT_DIRECTORY,
        env: { NO_UPDATE_CHECK: '1' },
        url: `http://127.0.0.1:${PORT}`,
        timeout: 900_000,
      },
};
