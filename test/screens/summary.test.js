import { screen } from '@testing-library/react-native';
import { createFakeRepository } from '../fakes/fakeRepository.js';
import { launchApp } from '../support/launchApp.js';
import { chooseOption, expectNoText, expectText, tapControls } from '../support/user.js';

const FILED_CLAIM = { status: 'filed', filedAt: '2026-12-07T18:00:00.000Z' };
const PAID_CLAIM = {
  status: 'paid',
  carrier: 'Ridgeway Express',
  deliveryDate: '2026-08-03',
  closedAt: '2026-12-02T18:00:00.000Z',
  estimatedValueOverrideMinor: 157_648,
  amountReceivedMinor: 62_000,
};
const UNRECORDED_CLAIM = { ...PAID_CLAIM, amountReceivedMinor: null };

async function launchSummary(claims, options) {
  const app = await launchApp({ claims, ...options });
  await tapControls('Summary');
  return app;
}

test('it opens on all time, with the amount received against the estimate', async () => {
  await launchSummary([PAID_CLAIM]);
  ['Received on all closed claims', '$620.00', '39%', 'of $1,576.48 estimated'].forEach(expectText);
});

test.each([
  '31 to 60 days: 1 claim, $10.00 estimated',
  'Ridgeway Express: 2 claims, $3,152.96 estimated. $620.00 received, 1 paid claim with no amount',
])('a screen reader reads a bar as "%s"', async (label) => {
  await launchSummary([FILED_CLAIM, PAID_CLAIM, UNRECORDED_CLAIM]);
  expect(screen.getByLabelText(label)).toHaveProp('accessible', true);
});

test('the group with no filing date is hidden when empty', async () => {
  await launchSummary([FILED_CLAIM]);
  expectNoText('No filing date');
});

test('a claim with no filing date has its own group', async () => {
  await launchSummary([{ status: 'acknowledged' }]);
  expect(screen.getByLabelText('No filing date: 1 claim, $10.00 estimated')).toBeOnTheScreen();
});

test('a paid claim with no amount is said to be left out', async () => {
  await launchSummary([PAID_CLAIM, UNRECORDED_CLAIM]);
  expectText('Leaves out 1 paid claim with no amount');
});

test('with no amount on any paid claim, no amount or percentage is shown as received', async () => {
  await launchSummary([UNRECORDED_CLAIM, { status: 'denied' }]);
  expectText('Not recorded');
  expectNoText(/%|\d received|^of /);
});

test('the period limits the results', async () => {
  await launchSummary([PAID_CLAIM]);
  await chooseOption('Period', 'thisMonth');
  expectText('No claim was paid, denied or withdrawn in January 2027.');
});

test('the period limits the carriers', async () => {
  await launchSummary([PAID_CLAIM, FILED_CLAIM]);
  await chooseOption('Period', 'lastYear');
  expectText('Ridgeway Express');
  expectNoText('Northline Freight');
});

test('amounts use the phone’s separator', async () => {
  await launchSummary([PAID_CLAIM], { decimalSeparator: ',' });
  expectText('of $1.576,48 estimated');
});

test('only the first of many carriers are rendered', async () => {
  await launchSummary(Array.from({ length: 120 }, (_, index) => ({ carrier: `Carrier ${index}` })));
  expect(screen.getAllByText(/^Carrier \d/).length).toBeLessThan(30);
});

describe('Copy', () => {
  test('gives the figures of the chosen period', async () => {
    const { copyText } = await launchSummary([{}, FILED_CLAIM, PAID_CLAIM, UNRECORDED_CLAIM], {
      settings: { companyName: 'Sample Co.' },
    });
    await chooseOption('Period', 'lastYear');
    await tapControls('Copy');
    expect(copyText).toHaveBeenCalledWith(`Sample Co.
Freight claim summary as of Jan 10, 2027 (USD)

Not filed yet: 1 claim, $10.00 estimated
With the carrier: 1 claim, $10.00 estimated
By days since filing:
- Up to 30 days: 0 claims, $0.00 estimated
- 31 to 60 days: 1 claim, $10.00 estimated
- 61 to 120 days: 0 claims, $0.00 estimated
- Over 120 days: 0 claims, $0.00 estimated

Received on claims closed in 2026
$620.00 of $1,576.48 estimated (39%)
2 paid, 0 denied, 0 withdrawn
Leaves out 1 paid claim with no amount

Delivered in 2026, by carrier
- Ridgeway Express: 2 claims, $3,152.96 estimated. $620.00 received, 1 paid claim with no amount`);
  });

  test('is confirmed', async () => {
    await launchSummary([{}]);
    await tapControls('Copy');
    expectText('Summary copied');
  });

  test('reports a failure', async () => {
    await launchSummary([{}], { copyText: () => Promise.reject(new Error('copyText failed')) });
    await tapControls('Copy');
    expectText('Couldn’t copy the summary. Try again.');
  });
});

test('with no claims it offers a new one', async () => {
  await launchSummary([]);
  await tapControls('New Claim');
  expectText('Save Claim');
});

describe('without the history', () => {
  function launchWithFirstRead(readFirstBatch) {
    const repository = createFakeRepository();
    jest.spyOn(repository, 'readHistoryClaims').mockImplementationOnce(readFirstBatch);
    return launchSummary([FILED_CLAIM, PAID_CLAIM], { repository });
  }
  const rejectRead = () => Promise.reject(new Error('readHistoryClaims failed'));

  test('it waits, with no figure and no Copy', async () => {
    await launchWithFirstRead(() => new Promise(() => {}));
    expectText('Adding up your claims');
    expectNoText(/\$|^Copy$/);
  });

  test('a failed read shows no figure and no Copy', async () => {
    await launchWithFirstRead(rejectRead);
    expectText('No figures to show');
    expectNoText(/\$|^Copy$/);
  });

  test('Try Again shows the figures', async () => {
    await launchWithFirstRead(rejectRead);
    await tapControls('Try Again');
    expectText('$620.00');
  });
});
