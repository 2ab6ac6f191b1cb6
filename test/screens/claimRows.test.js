import { screen } from '@testing-library/react-native';
import { getRelativeDate, NOW } from '../support/builders.js';
import { launchApp } from '../support/launchApp.js';
import { expectText, fillFields, tapControls } from '../support/user.js';

async function searchClaim(fields, query) {
  await launchApp({ claims: [fields] });
  await tapControls('Claims');
  await fillFields({ Search: query });
}

test.each([
  [
    'a filed row shows its wait',
    { status: 'filed', filedAt: '2026-12-07T18:00:00.000Z' },
    /FiledFiled 34 days ago.*Complete$/,
  ],
  [
    'an acknowledged row says that it has no filing date',
    { status: 'acknowledged' },
    /No filing date/,
  ],
  [
    'a paid row shows the amount received',
    { status: 'paid', amountReceivedMinor: 62_000 },
    /PaidReceived \$620\.00$/,
  ],
  [
    'a paid row shows 0 as an amount',
    { status: 'paid', amountReceivedMinor: 0 },
    /Received \$0\.00$/,
  ],
  ['a paid row says that it has no amount', { status: 'paid' }, /PaidAmount not recorded$/],
  [
    'a closed row has no warning and no countdown',
    { status: 'denied', closedAt: NOW, missing: ['Photos taken'] },
    /771936DeniedClosed Jan 10$/,
  ],
  [
    'an archived row has no warning and no countdown',
    { archived: true, dueDate: getRelativeDate(-3), missing: ['Photos taken'] },
    /771936Draft\W*Archived$/,
  ],
])('%s', async (_title, fields, expected) => {
  await searchClaim(fields, 'northline');
  expect(screen.getByTestId('claim-row')).toHaveTextContent(expected);
});

test('a row shows the hidden field that matches, with the match in bold', async () => {
  await searchClaim({ lines: [{ description: 'Water heater, 50 gal' }] }, 'heater');
  expectText('Line: Water heater, 50 gal');
  expect(screen.getByText('heater')).toHaveStyle({ fontWeight: '700' });
});
