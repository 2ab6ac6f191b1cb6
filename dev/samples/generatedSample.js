import { ACTIVE_STATUSES, isPreparing } from '../../src/domain/status.js';
import { addCalendarDays, convertToLocalNoon } from '../../src/utils/calendarDate.js';
import { buildClaim } from './buildClaim.js';
import { SAMPLE_SETTINGS } from './typicalSample.js';

const ACTIVE_CLAIM_COUNT = 200;
const LINES_PER_CLAIM = 5;
const ACTIVITY_ENTRIES_PER_CLAIM = 10;

const NAME_PREFIXES =
  'Northline Ridgeway Bluewater Cedar Norcoast Alder Harbor Moss Peña Quarry Großmann Summit'.split(
    ' ',
  );
const CARRIER_SUFFIXES = ['Freight', 'Express', 'LTL', 'Cartage', 'Lines'];
const VENDOR_SUFFIXES = ['Supply', 'Paper, Inc.', 'Tile & Stone', 'Lighting', 'Fixtures', 'Foods'];
const PRODUCTS = ['Porcelain tile, 24 × 24', 'Copy paper, case', 'Pedestal sink', 'Steel shelving'];
const CONDITIONS = ['damaged', 'short', 'rejected'];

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

function generateClaim(isActive, today, { pickInteger, pickItem, generateId }) {
  const status = pickItem(isActive ? ACTIVE_STATUSES : ['paid', 'denied', 'withdrawn']);
  const deliveryDate = addCalendarDays(today, -pickInteger(isActive ? 280 : 3650));
  const isUnfiled = isPreparing({ status });
  const fields = {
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
    lines: Array.from({ length: LINES_PER_CLAIM }, () => ({
      description: pickItem(PRODUCTS),
      sku: `SK-${pickInteger(10_000)}`,
      condition: pickItem(CONDITIONS),
      qtyShipped: 50,
      count: 1 + pickInteger(20),
      unitValueMinor: 100 + pickInteger(20_000),
    })),
  };
  return buildClaim(fields, generateId);
}

/** Generates `claimCount` claims, of which the last 200 are active. */
export function buildGeneratedSample(today, { claimCount, seed }) {
  const random = createRandom(seed);
  const claims = Array.from({ length: claimCount }, (_, index) =>
    generateClaim(index >= claimCount - ACTIVE_CLAIM_COUNT, today, random),
  );
  return { claims, settings: SAMPLE_SETTINGS, entriesPerClaim: ACTIVITY_ENTRIES_PER_CLAIM };
}
