import {
  ACTIVE_STATUSES,
  CLOSED_STATUSES,
  isClosed,
  isPreparing,
  PREPARING_STATUSES,
} from '../../src/domain/status.js';
import { addCalendarDays, convertToLocalNoon } from '../../src/utils/calendarDate.js';
import { buildClaim } from './buildClaim.js';
import { SAMPLE_SETTINGS } from './typicalSample.js';

const ACTIVITY_ENTRIES_PER_CLAIM = 10;

const NAME_PREFIXES =
  'Northline Ridgeway Bluewater Cedar Norcoast Alder Harbor Moss Peña Quarry Großmann Summit'.split(
    ' ',
  );
const CARRIER_SUFFIXES = ['Freight', 'Express', 'LTL', 'Cartage', 'Lines'];
const VENDOR_SUFFIXES = ['Supply', 'Paper, Inc.', 'Tile & Stone', 'Lighting', 'Fixtures', 'Foods'];
const PRODUCTS = ['Porcelain tile, 24 × 24', 'Copy paper, case', 'Pedestal sink', 'Steel shelving'];
const CONDITIONS = ['damaged', 'short', 'rejected'];
const WORDS = `bowed bracket carton chipped coated corner cracked crate crushed dented door drum
  forklift frame galvanized gasket glass leaking loose missing oak pallet panel pump punctured
  scratched seal skid stained steel strap torn trailer valve wet wrap`.split(/\s+/);

/** Returns seeded helpers on the Park-Miller generator, so that a seed reproduces its data. */
function createRandom(seed) {
  let state = (Math.abs(seed) % 2_147_483_646) + 1;

  function pickInteger(limit) {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  }

  const pickHex = () => pickInteger(0x10000).toString(16).padStart(4, '0');
  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(items.length)],
    generateId: () => 'xx-x-x-x-xxx'.replace(/x/g, pickHex),
  };
}

function generateFields({ status, linesPerClaim, today }, { pickInteger, pickItem }) {
  const isActive = !isClosed({ status });
  const deliveryDate = addCalendarDays(today, -pickInteger(isActive ? 280 : 3650));
  const isUnfiled = isPreparing({ status });
  return {
    status,
    type: pickItem(CONDITIONS),
    archived: !isActive && pickInteger(3) === 0,
    carrier: `${pickItem(NAME_PREFIXES)} ${pickItem(CARRIER_SUFFIXES)}`,
    vendor: `${pickItem(NAME_PREFIXES)} ${pickItem(NAME_PREFIXES)} ${pickItem(VENDOR_SUFFIXES)}`,
    proNumber: `0${100 + pickInteger(900)}-${100_000 + pickInteger(900_000)}`,
    bolNumber: String(10_000_000 + pickInteger(90_000_000)),
    receiver: 'Sample Clerk',
    location: `Dock ${1 + pickInteger(6)}`,
    carrierContact: 'Claims desk, (555) 010-0142',
    notes: 'Shrink wrap torn on one side. Driver signed the exception.',
    deliveryDate,
    dueDate: addCalendarDays(deliveryDate, SAMPLE_SETTINGS.defaultWindowDays),
    filedAt: isUnfiled ? null : convertToLocalNoon(deliveryDate).toISOString(),
    nextAction: isActive ? 'Call the claims desk' : null,
    nextActionDate: isActive ? addCalendarDays(today, pickInteger(40) - 10) : null,
    missing: isUnfiled && status !== 'ready' ? ['Commercial invoice'] : [],
    lines: Array.from({ length: linesPerClaim }, () => ({
      description: pickItem(PRODUCTS),
      sku: `SK-${pickInteger(10_000)}`,
      condition: pickItem(CONDITIONS),
      qtyShipped: 50,
      count: 1 + pickInteger(20),
      unitValueMinor: 100 + pickInteger(20_000),
    })),
  };
}

/** Returns `fields` with text that seldom repeats, many carriers, and the optional fields. */
function varyFields(fields, today, { pickInteger, pickItem }) {
  const pickWords = (count) => Array.from({ length: count }, () => pickItem(WORDS)).join(' ');
  const { status, deliveryDate } = fields;

  function pickLaterTime(dayOffset) {
    const date = addCalendarDays(deliveryDate, dayOffset + pickInteger(30));
    return convertToLocalNoon(date < today ? date : today).toISOString();
  }

  return {
    ...fields,
    carrier: `${pickItem(NAME_PREFIXES)} ${fields.carrier}`,
    notes: pickWords(pickInteger(60)),
    referenceNumber: `PO ${pickInteger(1_000_000)}`,
    origin: `${pickItem(NAME_PREFIXES)} Falls`,
    weight: `${1 + pickInteger(2000)} lb`,
    shipDate: addCalendarDays(deliveryDate, -pickInteger(8)),
    discoveredDate: deliveryDate,
    filedAt: fields.filedAt && pickLaterTime(0),
    closedAt: isClosed(fields) ? pickLaterTime(30) : null,
    carrierClaimNumber: fields.filedAt && status !== 'filed' ? `C-${pickInteger(10_000_000)}` : '',
    amountReceivedMinor: status === 'paid' && pickInteger(10) > 0 ? pickInteger(500_000) : null,
    adjustments: Array.from({ length: pickInteger(3) }, () => ({
      label: pickWords(2),
      amountMinor: pickInteger(40_000) * 2 - 20_001,
    })),
    lines: fields.lines.map((line) => ({ ...line, description: pickWords(2 + pickInteger(4)) })),
  };
}

/**
 * Generates `claimCount` claims, of which the last `activeCount` are active. With `filedCount`,
 * exactly that many of those are Filed and none is Acknowledged. `isVaried` applies varyFields.
 */
export function buildGeneratedSample(
  today,
  { claimCount, seed, activeCount = 200, filedCount, linesPerClaim = 5, isVaried = false },
) {
  const random = createRandom(seed);

  function pickStatus(index) {
    if (index < claimCount - activeCount) return random.pickItem(CLOSED_STATUSES);
    if (filedCount === undefined) return random.pickItem(ACTIVE_STATUSES);
    return index < claimCount - filedCount ? random.pickItem(PREPARING_STATUSES) : 'filed';
  }

  const claims = Array.from({ length: claimCount }, (_, index) => {
    const fields = generateFields({ status: pickStatus(index), linesPerClaim, today }, random);
    return buildClaim(isVaried ? varyFields(fields, today, random) : fields, random.generateId);
  });
  return { claims, settings: SAMPLE_SETTINGS, entriesPerClaim: ACTIVITY_ENTRIES_PER_CLAIM };
}
