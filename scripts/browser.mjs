// Chromium and the preview server, shared by the journeys, the screenshots and the screen timings.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { chromium } from 'playwright-core';

const STARTUP_ATTEMPT_COUNT = 240;
const BUNDLE_TIMEOUT_MS = 180_000;

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({ executablePath: findChromium() });
}

async function findFreePort() {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitForServer(origin) {
  for (let attempt = 0; attempt < STARTUP_ATTEMPT_COUNT; attempt += 1) {
    const response = await fetch(origin).catch(() => null);
    if (response?.ok) return;
    await waitForTimeout(500);
  }
  throw new Error(`The preview at ${origin} did not respond in ${STARTUP_ATTEMPT_COUNT} attempts`);
}

/** Runs `npm run dev` with `expoArguments` and Chromium. Returns `{ openPage, stopPreview }`. */
export async function startPreview(expoArguments = []) {
  const browsers = [];
  const port = await findFreePort();
  const origin = `http://localhost:${port}`;
  const server = spawn('npm', ['run', 'dev', '--', '--port', String(port), ...expoArguments], {
    detached: true,
    stdio: 'ignore',
  });
  // The negative pid signals the process group, which includes Metro.
  process.once('exit', () => process.kill(-server.pid));
  process.once('SIGINT', () => process.exit(130));
  server.unref();
  await waitForServer(origin);

  /**
   * Opens `/?query` in a new browser, so that concurrent pages share no clipboard. `preparePage(page)`
   * runs before the navigation.
   */
  async function openPage(query, { preparePage, ...contextOptions } = {}) {
    const browser = await launchBrowser();
    browsers.push(browser);
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      permissions: ['clipboard-read', 'clipboard-write'],
      ...contextOptions,
    });
    context.once('close', () => browser.close());
    const page = await context.newPage();
    page.setDefaultTimeout(30_000);
    await preparePage?.(page);
    await page.goto(`${origin}/?${query}`, { timeout: BUNDLE_TIMEOUT_MS });
    return page;
  }

  return {
    origin,
    openPage,
    stopPreview: () => Promise.all(browsers.map((browser) => browser.close())),
  };
}
