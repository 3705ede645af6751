import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.E2E_PORT ?? 8100);
const devCommand = `poetry -C server run python -m dev --database tranche_e2e_${port}`;

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find((path) => path !== null);

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export default defineConfig({
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: LARGE_PHONE,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-features=OverscrollHistoryNavigation'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    ...(['light', 'dark'] as const).flatMap((colorScheme) =>
      [LARGE_PHONE, SMALL_PHONE].map((viewport) => ({
        name: `screenshots-${colorScheme}-${viewport.width}`,
        testDir: 'e2e/screenshots',
        use: { colorScheme, viewport, deviceScaleFactor: 2, reducedMotion: 'reduce' as const },
      })),
    ),
  ],
  webServer: {
    command: `${devCommand} prepare --reset && ${devCommand} serve --port ${port} --preview ../dev/dist`,
    url: `http://localhost:${port}/health`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
