import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

// Screenshots use the demo city; tests start from an empty database.
const isScreenshotRun = process.env.npm_lifecycle_event === 'screenshots';
const isBenchmarkRun = process.env.npm_lifecycle_event === 'benchmark:app';
// One past the ports of `npm run dev`, so that both can run at once.
const apiPort = Number(process.env.API_PORT ?? 8000) + 1;
const previewPort = Number(process.env.PREVIEW_PORT ?? 5173) + 1;
const env = { API_PORT: String(apiPort), PREVIEW_PORT: String(previewPort) };

function findChromium(): string {
  try {
    return execSync(
      'command -v chromium || command -v chromium-browser || command -v google-chrome',
    )
      .toString()
      .trim();
  } catch {
    console.error('Chromium is required: put it on PATH or set CHROMIUM_PATH.');
    process.exit(1);
  }
}

export default defineConfig({
  testDir: `e2e/${isScreenshotRun ? 'screenshots' : isBenchmarkRun ? 'benchmarks' : 'specs'}`,
  testMatch: '*.ts',
  outputDir: 'output/playwright',
  // Tests share the server's database and clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // A test that passes only at its second attempt is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  webServer: [
    {
      command: `poetry -C server run python -m dev --scratch e2e ${isScreenshotRun ? '' : '--empty'}`,
      url: `http://127.0.0.1:${apiPort}/health`,
      env,
      stderr: process.env.SERVER_LOG ? 'pipe' : 'ignore',
      timeout: 180_000,
    },
    {
      command:
        'vite build -c dev/vite.config.mts -l error && vite preview -c dev/vite.config.mts -l silent',
      url: `http://127.0.0.1:${previewPort}`,
      env,
      timeout: 180_000,
    },
  ],
});
