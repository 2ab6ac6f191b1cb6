import { DEFAULT_SETTINGS } from '../../src/domain/settings.js';
import { addCalendarDays, convertToLocalNoon } from '../../src/utils/calendarDate.js';
import { buildClaim } from './buildClaim.js';

export const SAMPLE_SETTINGS = {
  ...DEFAULT_SETTINGS,
  companyName: 'Sample Supply Co.',
  packetHeader: '12 Example Road, Springfield\n(555) 010-0100',
  defaultReceiver: 'Sample Clerk',
  defaultLocation: 'Dock 3',
};

function listClaimFields(getDate) {
  const getTime = (dayOffset) => convertToLocalNoon(getDate(dayOffset)).toISOString();
  return [
    {
      daysLeft: 5,
      status: 'gathering',
      carrier: 'Northline Freight',
      vendor: 'Alder Tile & Stone',
      proNumber: '0482-771936',
      bolNumber: '88104527',
      carrierContact: 'Claims desk, (555) 010-0142',
      nextAction: 'Ask for the inspection report',
      nextActionDate: getDate(-2),
      notes: 'Pallet arrived leaning, shrink wrap torn on one side. Driver signed the exception.',
      missing: ['Commercial invoice', 'Photos taken'],
      lines: [
        { description: 'Porcelain tile, 24 × 24', qtyShipped: 40, count: 18, unitValueMinor: 6450 },
        {
          description: 'Sanded grout, 25 lb',
          sku: 'GR-2500',
          condition: 'short',
          qtyShipped: 10,
          count: 3,
          unitValueMinor: 2500,
        },
      ],
    },
    {
      daysLeft: 12,
      status: 'ready',
      type: 'rejected',
      carrier: 'Ridgeway Express',
      vendor: 'Harbor Lighting',
      proNumber: '731190452',
      nextAction: 'Send packet to the claims desk',
      nextActionDate: getDate(2),
      lines: [
        {
          description: 'LED high bay fixture',
          condition: 'rejected',
          count: 24,
          unitValueMinor: 14500,
        },
      ],
    },
    {
      daysLeft: 96,
      status: 'draft',
      type: 'short',
      carrier: 'Bluewater LTL',
      vendor: 'Moss Paper, Inc.',
      bolNumber: '5520913',
      location: 'Dock 1',
      missing: ['Signed delivery receipt with exception noted'],
      lines: [
        {
          description: 'Copy paper, case',
          condition: 'short',
          qtyShipped: 80,
          count: 12,
          unitValueMinor: 3440,
        },
      ],
    },
    {
      daysLeft: 200,
      status: 'filed',
      filedAt: getTime(-34),
      carrier: 'Northline Freight',
      vendor: 'Quarry Fixtures',
      proNumber: '0482-760118',
      carrierContact: 'Claims desk, (555) 010-0142',
      nextAction: 'Call for a claim number',
      nextActionDate: getDate(4),
      lines: [{ description: 'Pedestal sink', qtyShipped: 12, count: 5, unitValueMinor: 17800 }],
    },
    {
      daysLeft: 150,
      status: 'acknowledged',
      filedAt: getTime(-80),
      carrier: 'Cedar Valley Cartage',
      vendor: 'Harbor Lighting',
      proNumber: '00918273',
      lines: [
        { description: 'Glass pendant', qtyShipped: 30, count: 10, unitValueMinor: 21500 },
        {
          description: 'Ceiling canopy',
          condition: 'short',
          count: 6,
          unitValueMinor: 1200,
          resolved: true,
        },
      ],
    },
    {
      daysLeft: -20,
      status: 'paid',
      filedAt: getTime(-240),
      carrier: 'Norcoast Lines',
      vendor: 'Peña Supply',
      proNumber: '07200000017',
      lines: [{ description: 'Steel shelving', qtyShipped: 8, count: 2, unitValueMinor: 18925 }],
    },
    {
      daysLeft: -60,
      status: 'withdrawn',
      archived: true,
      type: 'disputed',
      carrier: 'Bluewater LTL',
      vendor: 'Peña Supply',
      bolNumber: '10614141000004158',
    },
  ];
}

/** Seven claims across the statuses, dated relative to `today`. */
export function buildTypicalSample(today, generateId) {
  const getDate = (dayOffset) => addCalendarDays(today, dayOffset);
  const claims = listClaimFields(getDate).map(({ daysLeft, ...fields }) =>
    buildClaim(
      {
        deliveryDate: getDate(daysLeft - SAMPLE_SETTINGS.defaultWindowDays),
        dueDate: getDate(daysLeft),
        receiver: SAMPLE_SETTINGS.defaultReceiver,
        location: SAMPLE_SETTINGS.defaultLocation,
        ...fields,
      },
      generateId,
    ),
  );
  return { claims, settings: SAMPLE_SETTINGS };
}
