import axe from 'axe-core';
import { createDriver } from '../../scripts/driver.mjs';

const PRESSED_STATE_DURATION_MS = 100;

async function listAccessibilityProblems(page) {
  // Contrast is only meaningful once the pressed state and any fade have ended.
  await page.waitForTimeout(PRESSED_STATE_DURATION_MS);
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ effect, playState }) => playState !== 'running' || effect.getTiming().iterations > 1,
      ),
  );
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html.slice(0, 200)}`));
}

/**
 * Returns a driver and the `problems` that it has seen: console errors, requests to another origin,
 * and serious axe-core findings after any tap.
 */
export async function openAuditedPage(preview, query) {
  const problems = new Set();

  async function preparePage(page) {
    await page.addInitScript(axe.source);
    page.on('pageerror', (error) => problems.add(`page error: ${error.message}`));
    page.on('console', (message) => {
      const isUnexpected = message.type() === 'error' && !message.text().includes('Injected fault');
      if (isUnexpected) problems.add(`console error: ${message.text()}`);
    });
    page.context().on('request', (request) => {
      const { origin } = new URL(request.url());
      if (origin !== preview.origin && origin !== 'null') problems.add(`request: ${request.url()}`);
    });
  }

  const page = await preview.openPage(query, { preparePage });
  const driver = createDriver(page);

  async function auditScreen() {
    for (const problem of await listAccessibilityProblems(page)) problems.add(problem);
  }

  for (const name of ['tapControl', 'tapFirst', 'openTab']) {
    const runAction = driver[name];
    driver[name] = async (...args) => {
      await runAction(...args);
      await auditScreen();
    };
  }
  return { user: { ...driver, auditScreen }, problems };
}
