import * as fc from 'fast-check';
import { buildBoard } from '../../src/domain/board.js';
import { calculateListTotals } from '../../src/domain/claimList.js';
import { buildPacketText } from '../../src/domain/packet.js';
import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { buildTestClaim, TODAY } from '../support/builders.js';
import { buildExportText, convertToMinorUnits, parseExport } from '../support/parseExport.js';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };

const lineArbitrary = fc
  .record({
    condition: fc.constantFrom('damaged', 'short', 'rejected'),
    missingCount: fc.integer({ min: 1, max: 99 }),
    qtyRejected: fc.nat(99),
    intactCount: fc.nat(99),
    unitValueMinor: fc.nat(99_999),
    includesShortage: fc.boolean(),
    resolved: fc.boolean(),
  })
  .map(({ missingCount, intactCount, ...line }) => ({
    ...line,
    qtyShipped: line.qtyRejected + intactCount + missingCount,
    qtyReceived: line.qtyRejected + intactCount,
    includesShortage: line.includesShortage && line.condition !== 'short',
  }));

const adjustmentArbitrary = fc.record({
  label: fc.constant('Adjustment'),
  amountMinor: fc.integer({ min: -20_000_000, max: 20_000_000 }),
});

const claimArbitrary = fc
  .record({
    lines: fc.array(lineArbitrary, { maxLength: 10 }),
    adjustments: fc.array(adjustmentArbitrary, { maxLength: 5 }),
    estimatedValueOverrideMinor: fc.option(fc.nat(), { freq: 2 }),
  })
  .map(buildTestClaim);

const sumNumbers = (numbers) => numbers.reduce((total, number) => total + number, 0);
const parseAmount = (text) => convertToMinorUnits(text) * (text.startsWith('-') ? -1 : 1);

/** Reads the amounts back from the packet's text, as a carrier would. */
function readPacket(claim) {
  const text = buildPacketText(claim, DEFAULT_SETTINGS, TODAY);
  const readAmounts = (pattern) =>
    [...text.matchAll(pattern)].map(([, amountText]) => parseAmount(amountText));
  return {
    valueRows: [...text.matchAll(/^(\S+) \w+ x (\S+) = (\S+)$/gm)].map((match) =>
      match.slice(1).map(parseAmount),
    ),
    lineValues: readAmounts(/ = (\S+)$/gm),
    subtotalMinor: readAmounts(/^Lines subtotal: (\S+)/gm)[0],
    adjustments: readAmounts(/^Adjustment: (\S+)/gm),
    totalMinor: readAmounts(/^Estimated total.*: (\S+)/gm)[0],
    isSetByHand: text.includes('set by hand'),
    isHeldAtZero: text.includes('held at zero'),
  };
}

function checkPackets(checkPacket) {
  fc.assert(
    fc.property(claimArbitrary, (claim) => checkPacket(readPacket(claim))),
    PROPERTY_OPTIONS,
  );
}

test('each value row is its count times its unit value', () => {
  checkPackets(({ valueRows }) => {
    for (const [unitCount, unitValueMinor, valueMinor] of valueRows) {
      expect(unitCount * unitValueMinor).toBe(valueMinor);
    }
  });
});

test('the value rows add up to the subtotal, or to the total if none is printed', () => {
  checkPackets(({ lineValues, subtotalMinor, totalMinor }) => {
    expect(sumNumbers(lineValues)).toBe(subtotalMinor ?? totalMinor);
  });
});

test('the printed rows add up to the printed total, unless the packet says why not', () => {
  checkPackets(({ lineValues, adjustments, totalMinor, isSetByHand, isHeldAtZero }) => {
    if (isSetByHand) return;
    const sumMinor = sumNumbers([...lineValues, ...adjustments]);
    expect({ totalMinor, isHeldAtZero }).toEqual(
      sumMinor < 0
        ? { totalMinor: 0, isHeldAtZero: true }
        : { totalMinor: sumMinor, isHeldAtZero: false },
    );
  });
});

test('the Board, the list, the packet and the CSV agree on every estimate', () => {
  fc.assert(
    fc.property(claimArbitrary, (claim) => {
      const { totalMinor } = readPacket(claim);
      const [row] = parseExport(buildExportText('claims', [claim]));
      expect({
        board: buildBoard([claim], DEFAULT_SETTINGS, TODAY).openValueMinor,
        list: calculateListTotals([claim]).valueMinor,
        csv: parseAmount(row.estimated_value),
      }).toEqual({ board: totalMinor, list: totalMinor, csv: totalMinor });
    }),
    PROPERTY_OPTIONS,
  );
});
