// Runs every journey and audits every screenshot scene, against one preview server.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { describe } from 'node:test';
import { SCENES } from '../../scripts/screenshotScenes.mjs';
import { testJourney } from './testJourney.mjs';

const CORES_PER_PAGE = 2;
const journeyDirectory = new URL('journeys/', import.meta.url);
const concurrency = Math.ceil(availableParallelism() / CORES_PER_PAGE);

describe('in Chromium', { concurrency }, async () => {
  for (const fileName of readdirSync(journeyDirectory)) {
    await import(new URL(fileName, journeyDirectory));
  }

  for (const [name, { query, runScene }] of Object.entries(SCENES)) {
    testJourney(`every state of the "${name}" scene passes the audit`, query, (user) =>
      runScene(user, user.auditScreen),
    );
  }
});
