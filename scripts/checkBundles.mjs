// Checks the output of `expo export`: Hermes bytecode for both phones, built from app code only.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

const HERMES_MAGIC = 'c61fbc03c103191f';
const { fileMetadata } = JSON.parse(await readFile('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const bundle = await readFile(bundlePath);
  assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC, `${bundlePath} is not Hermes bytecode`);

  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  const projectSources = sources.filter((source) => !source.includes('node_modules'));
  assert.ok(projectSources.includes('/App.js'), `${bundlePath}.map does not list /App.js`);
  assert.deepEqual(
    projectSources.filter((source) => /^\/(dev|test|benchmark|scripts)\//.test(source)),
    [],
    `${bundlePath} contains development code`,
  );
  console.log(`${platform}: Hermes bytecode, ${bundle.length} bytes, no development code`);
}
