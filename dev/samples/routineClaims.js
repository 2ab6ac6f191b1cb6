// The rest of the sample's year: one line a claim. typicalSample.js resolves the day offsets.

const CARRIERS = {
  northline: { carrier: 'Northline Freight', proPrefix: '0482-7', claimPrefix: 'NF-6' },
  ridgeway: { carrier: 'Ridgeway Express', proPrefix: '7311', claimPrefix: 'RX-77' },
  cedar: { carrier: 'Cedar Valley Cartage', proPrefix: '009', claimPrefix: 'CV-' },
  bluewater: { carrier: 'Bluewater LTL', proPrefix: '6640', claimPrefix: 'BW-3' },
  norcoast: { carrier: 'Norcoast Lines', proPrefix: '072000', claimPrefix: 'NC-' },
  kestrel: { carrier: 'Kestrel & Pine Haulage', proPrefix: '58', claimPrefix: 'KP-' },
};

// Vendor, description and unit value.
const PRODUCTS = {
  tile: ['Alder Tile & Stone', 'Slate floor tile, carton', 5875],
  counter: ['Alder Tile & Stone', 'Quartz vanity top', 24600],
  paper: ['Moss Paper, Inc.', 'Paper towels, case', 2915],
  lamp: ['Harbor Lighting', 'LED panel, 2 × 4', 6840],
  toilet: ['Quarry Fixtures', 'Toilet, two-piece', 16350],
  cabinet: ['Tamarack Cabinet Works', 'Wall cabinet, 30 in', 13825],
  mirror: ['Larkspur Glass', 'Framed mirror', 8960],
  paint: ['Oxbow Coatings', 'Primer, 5 gal', 9215],
};

// Status, carrier, product, affected units, and the days of delivery, filing and closing. The last
// value of a paid claim is the percentage of its estimate that was received, if that is recorded.
const ROWS = [
  ['paid', 'northline', 'tile', 22, -430, -421, -380, 100],
  ['paid', 'ridgeway', 'lamp', 14, -405, -398, -371, 100],
  ['denied', 'cedar', 'mirror', 5, -384, -370, -309],
  ['paid', 'northline', 'counter', 6, -362, -355, -291, 75],
  ['paid', 'bluewater', 'paper', 18, -341, -338, -312, 100],
  ['paid', 'cedar', 'toilet', 7, -318, -309, -251, 60],
  ['paid', 'northline', 'cabinet', 9, -301, -294, -233, 100],
  ['paid', 'kestrel', 'paint', 4, -283, -280, -246],
  ['paid', 'ridgeway', 'counter', 5, -259, -251, -204, 100],
  ['denied', 'northline', 'tile', 11, -244, -229, -170],
  ['paid', 'norcoast', 'lamp', 9, -226, -221, -163, 80],
  ['paid', 'northline', 'toilet', 10, -208, -201, -139, 100],
  ['withdrawn', 'ridgeway', 'paper', 6, -193, null, -187],
  ['paid', 'cedar', 'cabinet', 8, -181, -172, -110, 100],
  ['paid', 'northline', 'mirror', 12, -167, -162, -84, 50],
  ['filed', 'kestrel', 'paint', 6, -152, -146, null],
  ['paid', 'ridgeway', 'tile', 16, -133, -127, -61, 100],
  ['paid', 'bluewater', 'paint', 7, -118, -112, -47, 90],
  ['acknowledged', 'ridgeway', 'counter', 4, -109, -101, null],
  ['paid', 'northline', 'lamp', 20, -84, -79, -27, 100],
  ['acknowledged', 'northline', 'cabinet', 7, -63, -56, null],
  ['paid', 'cedar', 'paper', 25, -57, -54, -18, 100],
  ['filed', 'norcoast', 'toilet', 8, -52, -47, null],
  ['paid', 'ridgeway', 'mirror', 9, -49, -44, 0, 85],
  ['acknowledged', 'bluewater', 'tile', 13, -44, -39, null],
  ['filed', 'cedar', 'lamp', 12, -31, -24, null],
  ['filed', 'ridgeway', 'toilet', 6, -20, -15, null],
  ['filed', 'northline', 'paint', 9, -9, -5, null],
  ['gathering', 'northline', 'mirror', 4, -3, null, null],
  ['draft', 'kestrel', 'cabinet', 2, 0, null, null],
];

const CONDITIONS = ['damaged', 'damaged', 'short', 'damaged', 'rejected'];
const ARCHIVE_AGE_DAYS = 200;
const MISSING_BY_STATUS = { draft: ['Bill of lading'], gathering: ['Commercial invoice'] };

function convertRow(row, index) {
  const [status, carrierKey, productKey, count, deliveryDay, filedDay, closedDay, percent] = row;
  const { carrier, proPrefix, claimPrefix } = CARRIERS[carrierKey];
  const [vendor, description, unitValueMinor] = PRODUCTS[productKey];
  const condition = CONDITIONS[index % CONDITIONS.length];
  const isAnswered = filedDay !== null && status !== 'filed';
  const isWaiting = filedDay !== null && closedDay === null;
  return {
    status,
    type: condition,
    carrier,
    vendor,
    proNumber: `${proPrefix}${20_413 + index * 1871}`,
    referenceNumber: `PO ${53_120 + index * 83}`,
    carrierClaimNumber: isAnswered ? `${claimPrefix}${11_208 + index * 457}` : '',
    location: `Dock ${1 + (index % 4)}`,
    deliveryDay,
    filedDay,
    closedDay,
    archived: closedDay !== null && closedDay < -ARCHIVE_AGE_DAYS,
    amountReceivedMinor: percent ? Math.round((count * unitValueMinor * percent) / 100) : null,
    ...(isWaiting && { nextAction: 'Check claim status', nextActionDay: index - 9 }),
    missing: MISSING_BY_STATUS[status],
    lines: [{ description, condition, count, qtyShipped: count * 4, unitValueMinor }],
  };
}

export const ROUTINE_CLAIMS = ROWS.map(convertRow);
