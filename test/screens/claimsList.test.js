import { fireEvent, screen, within } from '@testing-library/react-native';
import { getRelativeDate, NOW } from '../support/builders.js';
import { launchApp } from '../support/launchApp.js';
import {
  advanceTime,
  chooseOption,
  expectNoText,
  expectText,
  fillFields,
  fireAndSettle,
  getFieldText,
  runAndSettle,
  tapControls,
} from '../support/user.js';

const CLAIMS = [
  {
    carrier: 'Carrier A',
    status: 'gathering',
    dueDate: getRelativeDate(5),
    missing: ['Photos taken'],
    deliveryDate: '2026-02-01',
  },
  {
    carrier: 'Carrier B',
    status: 'paid',
    vendor: 'Peña Supply',
    lines: [{ count: 9 }],
    deliveryDate: '2026-01-01',
  },
  { carrier: 'Carrier C', lines: [{ count: 2 }] },
  { carrier: 'Carrier D', archived: true, vendor: 'Peña Supply' },
];

async function launchList(claims = CLAIMS) {
  await launchApp({ claims });
  await tapControls('Claims');
}

function listRowLetters() {
  return screen
    .queryAllByTestId('claim-row')
    .map((row) =>
      within(row)
        .getByText(/^Carrier /)
        .props.children.at(-1),
    )
    .join('');
}

test('with no claims it shows the empty state', async () => {
  await launchList([]);
  expectText('No claims yet');
});

test('a row shows carrier, value, PRO, status, countdown and readiness', async () => {
  await launchList();
  expect(screen.getAllByTestId('claim-row')[0]).toHaveTextContent(
    /Carrier A\$10\.00PRO 0482-771936Gathering5 days left.*1 missing/,
  );
});

test('the list shows its count and estimated total', async () => {
  await launchList();
  await fillFields({ Search: 'pena' });
  expectText('2 claims, 1 archived');
  expectText('$100.00 estimated');
});

test('a log entry is not searched', async () => {
  const app = await launchApp({ claims: [{}] });
  const { id: claimId } = await app.readClaim();
  await app.repository.writeActivity([
    { id: 'note-1', claimId, at: NOW, kind: 'note', detail: 'Spoke to Zelda' },
  ]);
  await app.restartApp();
  await tapControls('Claims');
  await fillFields({ Search: 'zelda' });
  expectText('No matching claims');
});

describe('saving a new claim', () => {
  async function saveClaim(carrier) {
    await tapControls('New Claim');
    await fillFields({ Carrier: carrier, 'PRO number': '55' });
    await tapControls('Save Claim', 'Back');
  }

  test('clears a search that would hide it', async () => {
    await launchList();
    await fillFields({ Search: 'pena' });
    await saveClaim('Carrier E');
    expect(listRowLetters()).toContain('E');
  });

  test('clears a filter that would hide it', async () => {
    await launchList();
    await chooseOption('Status filter', 'paid');
    await saveClaim('Carrier E');
    expect(listRowLetters()).toContain('E');
  });

  test('keeps a search that finds it', async () => {
    await launchList();
    await fillFields({ Search: 'carrier' });
    await saveClaim('Carrier E');
    expect(getFieldText('Search')).toBe('carrier');
  });
});

test('a filter with no results names the status and not the spelling', async () => {
  await launchList();
  await chooseOption('Status filter', 'denied');
  expectText('No denied claims');
  expectNoText(/spelling/);
});

test.each(['PRO #', 'PRO numb', 'B/L '])('the label %j asks for its number', async (query) => {
  await launchList();
  await fillFields({ Search: query });
  expectText('Now type the number');
});

test('search narrows the list as it is typed, and includes archived claims', async () => {
  await launchList();
  await fillFields({ Search: 'pena' });
  expect(listRowLetters()).toBe('BD');
});

test.each([
  ['paid', 'B'],
  ['archived', 'D'],
])('the %s filter lists %s', async (filterKey, expected) => {
  await launchList();
  await chooseOption('Status filter', filterKey);
  expect(listRowLetters()).toBe(expected);
});

test.each([
  ['dueDate', 'ACB'],
  ['value', 'BCA'],
  ['createdAt', 'CAB'],
])('sorting by %s lists %s', async (sortKey, expected) => {
  await launchList();
  await chooseOption('Sort', sortKey);
  expect(listRowLetters()).toBe(expected);
});

test('Clear Filters leaves the no-results state', async () => {
  await launchList();
  await chooseOption('Status filter', 'denied');
  await fillFields({ Search: 'zzz' });
  await tapControls('Clear Filters');
  expect(listRowLetters()).toBe('ACB');
});

test('a 1 MB search is refused with its cause', async () => {
  await launchList();
  await fillFields({ Search: 'a '.repeat(500_000) });
  expectText(/200 characters or fewer/);
});

test('the list shows an edit after going back to it', async () => {
  await launchList();
  await tapControls('Carrier A', 'Archive', 'Back');
  expect(listRowLetters()).toBe('CB');
});

test('the mounted rows stay bounded while scrolling', async () => {
  const [rowCount, rowHeight, viewportHeight] = [300, 116, 600];
  await launchList(
    Array.from({ length: rowCount }, (_, index) => ({
      carrier: `Carrier ${index}`,
      dueDate: getRelativeDate(index),
    })),
  );
  const list = screen.getByTestId('claim-list');
  const contentSize = { width: 390, height: rowCount * rowHeight };
  const layoutMeasurement = { width: 390, height: viewportHeight };
  await fireAndSettle(list, 'layout', { nativeEvent: { layout: layoutMeasurement } });
  await fireAndSettle(list, 'contentSizeChange', contentSize.width, contentSize.height);

  const mountedCounts = [];
  for (let y = 0; y < 12_000; y += viewportHeight) {
    await measureCells(rowHeight);
    await fireAndSettle(list, 'scroll', {
      nativeEvent: { contentOffset: { x: 0, y }, contentSize, layoutMeasurement },
    });
    await advanceTime(200);
    mountedCounts.push(screen.getAllByTestId('claim-row').length);
  }
  expectText('Carrier 100');
  expect(Math.max(...mountedCounts)).toBeLessThan(45);
});

/** Reports each mounted row's position, as the native layout would. */
function measureCells(rowHeight) {
  return runAndSettle(() => {
    for (const row of screen.getAllByTestId('claim-row')) {
      const index = Number(
        within(row)
          .getByText(/^Carrier /)
          .props.children.split(' ')[1],
      );
      fireEvent(row, 'layout', {
        nativeEvent: { layout: { x: 0, y: index * rowHeight, width: 390, height: rowHeight } },
      });
    }
  });
}
