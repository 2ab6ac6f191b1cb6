// Each file in scenes/ exports `scenes`. A scene opens the preview with `query` and calls
// `captureScreen(name)` at each state; `captureScreen(name, true)` also saves it scrolled out in full.
import { readdirSync } from 'node:fs';

const sceneDirectory = new URL('scenes/', import.meta.url);
const sceneModules = await Promise.all(
  readdirSync(sceneDirectory).map((fileName) => import(new URL(fileName, sceneDirectory))),
);

export const SCENES = Object.assign({}, ...sceneModules.map(({ scenes }) => scenes));
