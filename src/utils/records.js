/** Returns those of `fieldNames` whose values differ between the two records. */
export function findChangedFields(previousRecord, record, fieldNames = Object.keys(record)) {
  return fieldNames.filter((fieldName) => previousRecord[fieldName] !== record[fieldName]);
}

/** Compares two arrays of flat records by `id`. `updated` holds `{ previous, current }` pairs. */
export function diffRecords(previousRecords, records) {
  const unmatchedById = new Map(previousRecords.map((record) => [record.id, record]));
  const added = [];
  const updated = [];
  for (const current of records) {
    const previous = unmatchedById.get(current.id);
    unmatchedById.delete(current.id);
    if (!previous) added.push(current);
    else if (previous !== current && findChangedFields(previous, current).length > 0) {
      updated.push({ previous, current });
    }
  }
  return { added, updated, removed: [...unmatchedById.values()] };
}

export function findRecord(records, id) {
  return records.find((record) => record.id === id);
}

/** Replaces the record with the same `id`, or appends `record`. */
export function upsertRecord(records, record) {
  const index = records.findIndex(({ id }) => id === record.id);
  const result = [...records];
  result[index === -1 ? records.length : index] = record;
  return result;
}

export function removeRecord(records, id) {
  return records.filter((record) => record.id !== id);
}

export function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, record[fieldName]]));
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

/** A chunk ends with the item whose `countRows(item)` brings it to `maxRowCount` rows. */
export function splitByRowCount(items, countRows, maxRowCount) {
  const chunks = [];
  let rowCount = maxRowCount;
  for (const item of items) {
    if (rowCount >= maxRowCount) {
      chunks.push([]);
      rowCount = 0;
    }
    chunks.at(-1).push(item);
    rowCount += countRows(item);
  }
  return chunks;
}

/** Caches `computeValue(record)` by the identity of `record`, which must be immutable. */
export function memoizeByIdentity(computeValue) {
  const valueByRecord = new WeakMap();
  return (record) => {
    let value = valueByRecord.get(record);
    if (value === undefined) {
      value = computeValue(record);
      valueByRecord.set(record, value);
    }
    return value;
  };
}
