// Fills a staging database with what can be read from the damaged live one.
import { repairClaim } from '../../domain/claimRepair.js';
import { DEFAULT_SETTINGS } from '../../domain/settings.js';
import * as storedRecords from '../../domain/storedRecords.js';
import { catchCorruption } from '../../utils/storageError.js';
import { forEachClaimBatch } from '../validatedReads.js';
import { scaleProgress } from './progress.js';

const NO_SCHEMA_RESULT = {
  errorByTable: { claims: true, settings: true },
  incompleteClaimIds: new Set(),
  shortTableNames: [],
};

/** Resolves to the result of `salvageTables`. */
async function copyReadableRows({ repository, logError }, staging, onProgress) {
  let result;
  await staging.importTables({
    formatVersion: await repository.readFormatVersion(),
    async writeChunks(insertChunk) {
      result = await repository.salvageTables({ insertChunk, onProgress });
    },
  });
  for (const error of Object.values(result.errorByTable)) logError(error);
  return result;
}

/** Gives each invalid setting its default. Resolves to whether any was invalid. */
async function repairSettings(staging) {
  const settings = await staging.readSettings();
  let fieldName = settings && storedRecords.findInvalidSettingsField(settings);
  if (!fieldName) return false;
  while (fieldName) {
    settings[fieldName] = DEFAULT_SETTINGS[fieldName];
    fieldName = storedRecords.findInvalidSettingsField(settings);
  }
  await staging.writeSettings(settings);
  return true;
}

/**
 * Resolves to a report: `completeCount`; `incompleteClaims`, which were repaired; `invalidClaims`,
 * which were dropped; and whether claims, child rows, activity or settings were otherwise lost.
 */
export async function salvageRecords(services, staging, onProgress) {
  const { generateId, getCurrentTime, logError } = services;
  const context = { generateId, now: getCurrentTime().toISOString() };
  const { errorByTable, incompleteClaimIds, shortTableNames } = await catchCorruption(
    copyReadableRows(services, staging, scaleProgress(onProgress, 0, 0.6)),
    NO_SCHEMA_RESULT,
    logError,
  );
  const hasLostClaims = Boolean(errorByTable.claims) || shortTableNames.includes('claims');
  // The rows of a lost claim are missing from every other table too.
  const isShort = (tableName) => !hasLostClaims && shortTableNames.includes(tableName);
  const report = {
    completeCount: 0,
    incompleteClaims: [],
    invalidClaims: [],
    hasLostClaims,
    hasLostChildRows: ['line_items', 'adjustments', 'evidence_items'].some(isShort),
    hasLostActivity: Boolean(errorByTable.activity_entries) || isShort('activity_entries'),
    hasLostSettings: (await repairSettings(staging)) || Boolean(errorByTable.settings),
  };

  async function checkClaim(claim) {
    if (!incompleteClaimIds.has(claim.id) && !storedRecords.findInvalidClaimField(claim)) {
      report.completeCount += 1;
      return;
    }
    const repair = repairClaim(claim, context);
    if (repair) await staging.writeClaim({ previousClaim: claim, ...repair });
    else await staging.deleteClaim(claim.id);
    const { id, carrier, proNumber, bolNumber } = claim;
    report[repair ? 'incompleteClaims' : 'invalidClaims'].push({
      id,
      carrier,
      proNumber,
      bolNumber,
    });
  }

  const claimCount = await staging.countClaims();
  await forEachClaimBatch(staging, async ({ claims, activityEntries }) => {
    for (const entry of activityEntries.filter(storedRecords.findInvalidActivityField)) {
      await staging.deleteActivityEntry(entry);
      report.hasLostActivity = true;
    }
    for (const claim of claims) await checkClaim(claim);
    scaleProgress(onProgress, 0.6, 1)(report.completeCount / claimCount);
  });
  return report;
}
