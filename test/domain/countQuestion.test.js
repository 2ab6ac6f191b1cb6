import * as fc from 'fast-check';
import { buildCountQuestion } from '../../src/domain/countQuestion.js';
import { buildLine, buildTestClaim } from '../support/builders.js';

const DAMAGED_LINE = buildLine({
  qtyShipped: 100,
  qtyReceived: 90,
  qtyRejected: 5,
  unitValueMinor: 12_00,
});
const SHORT_PARTNER = { condition: 'short', count: 10, unitValueMinor: 12_00 };

function askAboutNewLine(line, claimFields) {
  return buildCountQuestion(buildTestClaim({ lines: [], ...claimFields }), line, undefined);
}

function askAboutEdit(savedFields, changes) {
  const claim = buildTestClaim({ lines: [savedFields] });
  return buildCountQuestion(claim, { ...savedFields, ...changes }, claim.lineItems[0]);
}

const listValues = ({ choices }) => choices.map(({ valueMinor }) => valueMinor);

test.each([
  ['counts all of its units', { qtyReceived: 100 }],
  ['includes its shortage', { includesShortage: true }],
  ['is resolved', { resolved: true }],
  ['has no units', { qtyShipped: 0, qtyReceived: 0, qtyRejected: 0 }],
])('a new line that %s asks nothing', (_name, fields) => {
  expect(askAboutNewLine({ ...DAMAGED_LINE, ...fields })).toBeNull();
});

test.each([{ sku: 'T-1' }, { unitValueMinor: 13_00 }, { description: 'Tile' }])(
  'the edit %j asks nothing',
  (changes) => {
    expect(askAboutEdit(DAMAGED_LINE, changes)).toBeNull();
  },
);

test.each([{ qtyShipped: 101 }, { qtyReceived: 80 }, { qtyRejected: 6 }, { condition: 'short' }])(
  'the edit %j asks',
  (changes) => {
    expect(askAboutEdit(DAMAGED_LINE, changes)).not.toBeNull();
  },
);

test('turning off includesShortage asks nothing, even with a new quantity', () => {
  const savedLine = { ...DAMAGED_LINE, includesShortage: true };
  expect(askAboutEdit(savedLine, { includesShortage: false, qtyReceived: 80 })).toBeNull();
});

test('changing a line with includesShortage to short asks about its rejected units', () => {
  const savedLine = { ...DAMAGED_LINE, includesShortage: true };
  const question = askAboutEdit(savedLine, { includesShortage: false, condition: 'short' });
  expect(question.kind).toBe('alsoDamaged');
});

describe('with other lines', () => {
  test('the choices show the line’s value if none is a partner', () => {
    const question = askAboutNewLine(DAMAGED_LINE, { lines: [{ description: 'Crate' }] });
    expect(listValues(question)).toEqual([180_00, 60_00]);
  });

  test('the choices show the claim’s total if one is a partner', () => {
    const question = askAboutNewLine(
      { ...DAMAGED_LINE, qtyReceived: 80 },
      {
        lines: [SHORT_PARTNER, { description: 'Crate' }],
        adjustments: [{ label: 'Repair', amountMinor: 1_00 }],
      },
    );
    expect(listValues(question)).toEqual([311_00, 191_00]);
  });

  test('the choices ignore an override, which would make them equal', () => {
    const question = askAboutNewLine(
      { ...DAMAGED_LINE, qtyReceived: 80 },
      { lines: [SHORT_PARTNER], estimatedValueOverrideMinor: 5_00 },
    );
    expect(listValues(question)).toEqual([300_00, 180_00]);
  });

  test('a resolved line is no partner', () => {
    const question = askAboutNewLine(DAMAGED_LINE, {
      lines: [{ ...SHORT_PARTNER, resolved: true }],
    });
    expect(question.choices[0].removedIds).toEqual([]);
  });

  test('the primary choice does not count again the units of a resolved line', () => {
    const question = askAboutNewLine(DAMAGED_LINE, {
      lines: [{ ...SHORT_PARTNER, resolved: true }],
    });
    expect(listValues(question)).toEqual([60_00, 180_00]);
  });

  test('a second lot of the product is counted beside the first', () => {
    const secondLot = { ...DAMAGED_LINE, qtyShipped: 50, qtyReceived: 45, qtyRejected: 2 };
    const question = askAboutNewLine(secondLot, {
      lines: [{ ...DAMAGED_LINE, includesShortage: true }],
    });
    expect(question.choices[0]).toMatchObject({
      fields: { includesShortage: true },
      removedIds: [],
    });
  });

  test('correcting the shortage away asks about the short line that still counts it', () => {
    const claim = buildTestClaim({ lines: [DAMAGED_LINE, SHORT_PARTNER] });
    const question = buildCountQuestion(
      claim,
      { ...DAMAGED_LINE, qtyReceived: 100 },
      claim.lineItems[0],
    );
    expect(listValues(question)).toEqual([60_00, 180_00]);
  });

  test('a short line takes the condition of the rejected line that it replaces', () => {
    const question = askAboutNewLine(
      { ...DAMAGED_LINE, condition: 'short' },
      { lines: [{ condition: 'rejected', count: 5 }] },
    );
    expect(question.choices[0].fields.condition).toBe('rejected');
  });

  test('the primary choice keeps a partner whose damaged units would be lost', () => {
    const question = askAboutNewLine(
      { ...DAMAGED_LINE, condition: 'rejected', qtyRejected: 3 },
      { lines: [{ ...DAMAGED_LINE, includesShortage: true }] },
    );
    expect(question.choices[0].removedIds).toEqual([]);
  });

  test('the primary choice replaces an earlier entry of the same damaged + short line', () => {
    const question = askAboutNewLine(DAMAGED_LINE, {
      lines: [{ ...DAMAGED_LINE, includesShortage: true }],
    });
    expect(question.choices[0]).toMatchObject({ isCorrection: true, valueMinor: 180_00 });
  });
});

describe('for any quantities and condition', () => {
  const unitCount = fc.oneof(fc.nat(2), fc.nat(300_000));
  const anyLine = fc
    .tuple(fc.constantFrom('damaged', 'rejected', 'short'), unitCount, unitCount, unitCount)
    .filter(([condition, missingCount]) => condition !== 'short' || missingCount > 0)
    .map(([condition, missingCount, rejectedCount, intactCount]) =>
      buildLine({
        condition,
        qtyShipped: missingCount + rejectedCount + intactCount,
        qtyReceived: rejectedCount + intactCount,
        qtyRejected: rejectedCount,
        unitValueMinor: 1,
      }),
    );

  /** Independent of value.js, so that a fault there cannot cancel out. */
  function countUnits(lines) {
    const counts = { missingCount: 0, rejectedCount: 0 };
    for (const { condition, includesShortage, qtyShipped, qtyReceived, qtyRejected } of lines) {
      if (condition === 'short' || includesShortage) {
        counts.missingCount += qtyShipped - qtyReceived;
      }
      if (condition !== 'short') counts.rejectedCount += qtyRejected;
    }
    return counts;
  }

  function applyPrimaryChoice(line, lines) {
    const claim = buildTestClaim({ lines });
    const { fields = line, removedIds = [] } = buildCountQuestion(claim, line)?.choices[0] ?? {};
    return [...claim.lineItems.filter(({ id }) => !removedIds.includes(id)), fields];
  }

  /** A line with nothing missing or rejected is taken to be affected in full. */
  function getExpectedCounts({ qtyShipped, qtyReceived, qtyRejected }) {
    const missingCount = qtyShipped - qtyReceived;
    const isUnaffected = missingCount === 0 && qtyRejected === 0;
    return { missingCount, rejectedCount: isUnaffected ? qtyReceived : qtyRejected };
  }

  const assertProperty = (property) => fc.assert(property, { seed: 8, numRuns: 1000 });

  test('the primary choice counts every missing and rejected unit exactly once', () => {
    assertProperty(
      fc.property(anyLine, (line) => {
        expect(countUnits(applyPrimaryChoice(line, []))).toEqual(getExpectedCounts(line));
      }),
    );
  });

  test('it does so beside a partner that counts any number of the omitted units', () => {
    assertProperty(
      fc.property(anyLine, fc.integer({ min: 1, max: 1000 }), (line, count) => {
        const isShort = line.condition === 'short';
        fc.pre(isShort ? line.qtyRejected > 0 : line.qtyShipped > line.qtyReceived);
        const partner = { condition: isShort ? 'damaged' : 'short', count };
        expect(countUnits(applyPrimaryChoice(line, [partner]))).toEqual(getExpectedCounts(line));
      }),
    );
  });

  test('the primary choice never makes a short line with includesShortage', () => {
    assertProperty(
      fc.property(anyLine, (line) => {
        const [{ condition, includesShortage }] = applyPrimaryChoice(line, []);
        expect(condition === 'short' && includesShortage).toBe(false);
      }),
    );
  });
});
