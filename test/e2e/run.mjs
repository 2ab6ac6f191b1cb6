// Runs every journey and audits every screenshot scene, against one preview server.
import { readdirSync } from 'node:fs';
import { SCENES } from '../../scripts/screenshotScenes.mjs';
import { testJourney } from './testJourney.mjs';

const journeyDirectory = new URL('journeys/', import.meta.url);
for (const fileName of readdirSync(journeyDirectory))
  await import(new URL(fileName, journeyDirectory));

for (const [name, { query, runScene }] of Object.entries(SCENES)) {
  testJourney(`every state of the "${name}" scene passes the audit`, query, (user) =>
    runScene(user, user.auditScreen),
  );
}
