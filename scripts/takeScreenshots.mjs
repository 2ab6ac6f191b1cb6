// Writes screenshots/<layout>/<scene>-<state>.png. Arguments limit the run: each is a layout's
// name or the start of a scene's name.
import { startPreview } from './browser.mjs';
import { createDriver } from './driver.mjs';
import { SCENES } from './screenshotScenes.mjs';

const ANIMATION_DURATION_MS = 600;
const MAX_FULL_HEIGHT = 4000;

const LAYOUTS = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  'large-text': {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    fontScale: 2,
  },
  'small-large-text': {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    fontScale: 2,
  },
  // A resized iPad window.
  wide: {
    viewport: { width: 740, height: 400 },
    insets: { top: 0, bottom: 20, left: 60, right: 60 },
  },
};

function measureScrollOverflow() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && element.checkVisibility(),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

async function captureFullScreen(page, path) {
  const viewport = page.viewportSize();
  const height = viewport.height + (await page.evaluate(measureScrollOverflow));
  await page.setViewportSize({ ...viewport, height: Math.min(height, MAX_FULL_HEIGHT) });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path });
  await page.setViewportSize(viewport);
}

async function captureLayout(preview, layoutName, scenes) {
  const { viewport, insets, fontScale = 1 } = LAYOUTS[layoutName];
  const outputDirectory = `screenshots/${layoutName}`;

  async function emulateInsets(page) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  for (const [sceneName, { query, runScene }] of scenes) {
    const page = await preview.openPage(
      fontScale === 1 ? query : `${query}&fontScale=${fontScale}`,
      {
        viewport,
        deviceScaleFactor: 2,
        preparePage: emulateInsets,
      },
    );
    await runScene(createDriver(page), async (stateName, isFull = false) => {
      const basePath = `${outputDirectory}/${sceneName}-${stateName}`;
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `${basePath}.png` });
      if (isFull) await captureFullScreen(page, `${basePath}-full.png`);
    });
    await page.context().close();
  }
  console.log(`Wrote ${outputDirectory}`);
}

const layoutArguments = process.argv.slice(2).filter((argument) => argument in LAYOUTS);
const scenePrefixes = process.argv.slice(2).filter((argument) => !(argument in LAYOUTS));
const layoutNames = layoutArguments.length > 0 ? layoutArguments : Object.keys(LAYOUTS);
const scenes = Object.entries(SCENES).filter(
  ([name]) => scenePrefixes.length === 0 || scenePrefixes.some((prefix) => name.startsWith(prefix)),
);
// A production bundle, which has no development overlay over the render error screen.
const preview = await startPreview(['--no-dev']);
await Promise.all(layoutNames.map((layoutName) => captureLayout(preview, layoutName, scenes)));
await preview.stopPreview();
