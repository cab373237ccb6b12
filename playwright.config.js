const { defineConfig } = require('@playwright/test');
const which = require('which');
const { API_PORT, API_URL } = require('./test/e2e/support/addresses');

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost/haulyard_dev');
databaseUrl.pathname += '_e2e';

function findChromium() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const path =
    process.env.CHROMIUM_PATH ?? names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

module.exports = defineConfig({
  projects: [
    { name: 'journeys', testDir: 'test/e2e' },
    { name: 'tour', testDir: 'test/tour', testMatch: 'tour.spec.js', teardown: 'contact-sheets' },
    { name: 'contact-sheets', testDir: 'test/tour', testMatch: 'contactSheets.spec.js' },
  ],
  outputDir: 'build/e2e',
  // The journeys share one server, whose fake clock and payment outcome are global.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--disable-features=LocalNetworkAccessChecks',
        '--disable-quic',
      ],
    },
  },
  webServer: {
    command: 'server/target/debug/haulyard-dev --reset --file-directory build/e2e-files',
    env: { DATABASE_URL: databaseUrl.href, PORT: String(API_PORT), RUST_LOG: 'warn' },
    url: `${API_URL}/ready`,
    timeout: 300_000,
    stdout: 'pipe',
  },
});
