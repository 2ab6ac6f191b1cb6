import { MAX_ADJUSTMENT_COUNT, MAX_EVIDENCE_ITEM_COUNT, MAX_LINE_ITEM_COUNT } from './limits.js';

export const RULE_MESSAGES = {
  claimNotFound: 'That claim has been deleted.',
  itemNotFound: 'That item has been removed.',
  editedSince: 'That has been edited since, so it can’t be undone.',
  notReady: 'This claim is not ready yet. Add what is missing first.',
  lineItemLimit: `A claim holds up to ${MAX_LINE_ITEM_COUNT} lines. Put the rest on another claim.`,
  lineTotalLimit: 'A claim’s lines can add up to one billion at most.',
  adjustmentLimit: `A claim holds up to ${MAX_ADJUSTMENT_COUNT} charges and credits. Combine some of them.`,
  evidenceItemLimit: `A claim holds up to ${MAX_EVIDENCE_ITEM_COUNT} evidence items. Remove one first.`,
  duplicateEvidence: 'That item is already on the checklist.',
  defaultEvidence: 'Standard items stay on the checklist. Mark it not applicable instead.',
};

/** A change that a claim rule rejects. `code` is a key of RULE_MESSAGES. */
export class RuleError extends Error {
  constructor(code, details) {
    super(`Rule ${code} rejected the change: ${JSON.stringify(details)}`);
    this.name = 'RuleError';
    this.code = code;
    this.userMessage = RULE_MESSAGES[code];
  }
}
