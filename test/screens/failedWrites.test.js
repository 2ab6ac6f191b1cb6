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

// `path` opens the screen, `input` is typed, and `submit` starts the write.
const SCENARIOS = {
  'new claim': {
    path: ['Back', 'New Claim'],
    input: { Carrier: 'Ridgeway', 'PRO number': '7' },
    submit: ['Save Claim'],
  },
  'claim edit': {
    path: ['Edit'],
    input: { Vendor: 'Moss' },
    submit: ['Save Claim'],
  },
  'new line': {
    path: ['Add line'],
    input: { SKU: 'A', Shipped: '2', Rejected: '1', 'Unit value': '5' },
    submit: ['Save Line'],
  },
  'line edit': { path: [/^Carton/], input: { SKU: 'A' }, submit: ['Save Line'] },
  'line delete': { path: [/^Carton/], submit: ['Delete Line'] },
  'swipe delete': { swipedRow: 'Carton', submit: ['Delete Carton'] },
  undo: { path: [/^Carton/, 'Delete Line'], submit: ['Undo'] },
  'evidence toggle': { submit: ['Bill of lading'] },
  'evidence edit': {
    path: ['Options for Seal log'],
    input: { 'Reference note': 'Binder' },
    submit: ['Save'],
  },
  'evidence removal': { path: ['Options for Seal log'], submit: ['Remove'] },
  override: {
    path: [/^Estimated value/],
    input: { 'Your estimate': '5' },
    submit: ['Save'],
  },
  status: { path: ['Status: Draft'], submit: ['Withdrawn'] },
  'status form': {
    path: ['Status: Draft', 'Paid'],
    input: { 'Amount received': '5', 'What happened': 'Check 1' },
    submit: ['Save'],
  },
  'log update': {
    path: ['Log Update'],
    input: { 'What happened': 'Called', 'Next action': 'Call' },
    submit: ['Save'],
  },
  'Mark as Ready': { submit: ['Mark as Ready'] },
  duplicate: { submit: ['Duplicate'] },
  archive: { submit: ['Archive'] },
  'claim delete': { submit: ['Delete', 'Delete Claim'] },
  'packet log': { status: 'filed', path: ['Preview Packet'], submit: ['Copy'] },
  'export log': { path: ['Back', 'Export'], submit: ['Export CSV'] },
  setting: {
    path: ['Back', 'Settings', 'Company name'],
    input: { 'Company name': 'Co.' },
    submit: ['Save'],
  },
  'Delete all data': {
    path: ['Back', 'Settings', 'Delete all data'],
    input: { 'Type DELETE to confirm': 'delete' },
    submit: ['Delete Everything'],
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
    .filter((text) => !ERROR_PATTERN.test(text) && !/deleted/.test(text));
}

describe.each(Object.entries(SCENARIOS))('a failed %s', (_name, scenario) => {
  const { status = 'draft', path = [], input = {}, swipedRow, submit } = scenario;
  let database;

  const readState = () => ({
    tables: database.dumpTables(),
    text: listOtherText(),
    input: Object.keys(input).map(getFieldText),
  });

  async function submitWithFault(statementOffset) {
    database.failStatement(statementOffset);
    await tapControls(...submit);
  }

  beforeEach(async () => {
    const storage = await openSqliteStorage();
    database = storage.database;
    await launchClaimDetail({ ...CLAIM_FIELDS, status }, { repository: storage.repository });
    await tapControls(...path);
    await fillFields(input);
    if (swipedRow) await swipeRow(swipedRow, -100);
    await advanceTime(1000);
  });

  test('is reported and changes nothing, whichever statement fails', async () => {
    const initialState = readState();
    let hasCommitFailed = false;
    for (let offset = 0; !hasCommitFailed; offset += 1) {
      await submitWithFault(offset);
      expectText(ERROR_PATTERN);
      expect(readState()).toEqual(initialState);
      hasCommitFailed = database.statements.at(-2) === 'COMMIT';
    }
  });

  test('succeeds on the retry', async () => {
    await submitWithFault(0);
    const initialTables = database.dumpTables();
    await tapControls(...submit);
    expectNoText(ERROR_PATTERN);
    expect(database.dumpTables()).not.toEqual(initialTables);
  });
});
