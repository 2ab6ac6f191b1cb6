// Line items and evidence items: arrays within a claim, kept in ascending `sortOrder`.
import { findRecord, upsertRecord } from '../utils/records.js';
import { RuleError } from './ruleError.js';

export function getChildRecord(records, id) {
  const record = findRecord(records, id);
  if (!record) throw new RuleError('itemNotFound', { id });
  return record;
}

export function getNextSortOrder(records) {
  return Math.max(-1, ...records.map((record) => record.sortOrder)) + 1;
}

/** Inserts or replaces `record`. It goes last if another record has taken its `sortOrder`. */
export function putChildRecord(records, record) {
  const hasCollision = records.some(
    ({ id, sortOrder }) => id !== record.id && sortOrder === record.sortOrder,
  );
  const orderedRecord = hasCollision ? { ...record, sortOrder: getNextSortOrder(records) } : record;
  return upsertRecord(records, orderedRecord).sort(
    (left, right) => left.sortOrder - right.sortOrder,
  );
}
