// Each write that a user can start, on real SQLite, with a fault in each statement in turn.
import { screen } from '@testing-library/react-native';
import { launchClaimDetail } from '../support/launchApp.js';
import { openSqliteStorage } from '../support/storage.js';
import {
  advanceTime,
  expectNoText,
  expectText,
  fillFields,
  getFieldText,
  swipeRow,
  tapControls,
} from '../support/user.js';

const ERROR_PATTERN = /couldn’t/i;
const CLAIM_FIELDS = { customEvidence: [{ label: 'Seal log', required: true }] };

// `path` opens the screen, `input` is typed, `submit` starts the write of `statementCount` statements.
const SCENARIOS = {
  'new claim': {
    path: ['Back', 'New Claim'],
    input: { Carrier: 'Ridgeway', 'PRO number': '7' },
    submit: ['Save Claim'],
    statementCount: 6,
  },
  'claim edit': {
    path: ['Edit'],
    input: { Vendor: 'Moss' },
    submit: ['Save Claim'],
    statementCount: 4,
  },
  'new line': {
    path: ['Add line'],
    input: { SKU: 'A', Shipped: '2', 'Unit value': '5' },
    submit: ['Save Line'],
    statementCount: 5,
  },
  'line edit': { path: [/^Carton/], input: { SKU: 'A' }, submit: ['Save Line'], statementCount: 5 },
  'line delete': { path: [/^Carton/], submit: ['Delete Line'], statementCount: 5 },
  'swipe delete': { swipedRow: 'Carton', submit: ['Delete Carton'], statementCount: 5 },
  undo: { path: [/^Carton/, 'Delete Line'], submit: ['Undo'], statementCount: 5 },
  'evidence toggle': { submit: ['Bill of lading'], statementCount: 5 },
  'evidence edit': {
    path: ['Options for Seal log'],
    input: { 'Reference note': 'Binder' },
    submit: ['Save'],
    statementCount: 5,
  },
  'evidence removal': { path: ['Options for Seal log'], submit: ['Remove'], statementCount: 5 },
  override: {
    path: [/^Estimated value/],
    input: { 'Your estimate': '5' },
    submit: ['Save'],
    statementCount: 4,
  },
  status: { path: ['Status: Draft'], submit: ['Filed'], statementCount: 4 },
  'Mark as Ready': { submit: ['Mark as Ready'], statementCount: 4 },
  duplicate: { submit: ['Duplicate'], statementCount: 6 },
  archive: { submit: ['Archive'], statementCount: 4 },
  'claim delete': { submit: ['Delete', 'Delete Claim'], statementCount: 3 },
  'packet log': { path: ['Preview Packet'], submit: ['Copy'], statementCount: 3 },
  'export log': { path: ['Back', 'Export'], submit: ['Export CSV'], statementCount: 4 },
  setting: {
    path: ['Back', 'Settings', 'Company name'],
    input: { 'Company name': 'Co.' },
    submit: ['Save'],
    statementCount: 3,
  },
  'Delete all data': {
    path: ['Back', 'Settings', 'Delete all data'],
    input: { 'Type DELETE to confirm': 'delete' },
    submit: ['Delete Everything'],
    statementCount: 5,
  },
};

function listOtherText() {
  return screen
    .getAllByText(/\w/)
    .map(({ props }) =>
      [props.children]
        .flat()
        .filter((child) => typeof child !== 'object')
        .join(''),
    )
    .filter((text) => !ERROR_PATTERN.test(text) && text !== 'Line deleted');
}

test.each(Object.entries(SCENARIOS))(
  'a failed %s is reported, changes nothing and can be retried',
  async (_name, scenario) => {
    const { path = [], input = {}, swipedRow, submit, statementCount } = scenario;
    const { database, repository } = await openSqliteStorage();
    await launchClaimDetail(CLAIM_FIELDS, { repository });
    await tapControls(...path);
    await fillFields(input);
    if (swipedRow) await swipeRow(swipedRow, -100);
    await advanceTime(1000);
    const [initialTables, initialText] = [database.dumpTables(), listOtherText()];

    for (let offset = 0; offset < statementCount; offset += 1) {
      database.failStatement(offset);
      await tapControls(...submit);
      expectText(ERROR_PATTERN);
      expect(database.dumpTables()).toEqual(initialTables);
      expect(listOtherText()).toEqual(initialText);
      expect(Object.keys(input).map(getFieldText)).toEqual(Object.values(input));
    }
    expect(database.statements.slice(-2)).toEqual(['COMMIT', 'ROLLBACK']);

    await tapControls(...submit);
    expectNoText(ERROR_PATTERN);
    expect(database.dumpTables()).not.toEqual(initialTables);
  },
);
