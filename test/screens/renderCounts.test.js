import { launchApp, launchClaimDetail } from '../support/launchApp.js';
import { fillFields, tapControls } from '../support/user.js';

// Every row and section renders text, so the rendered texts identify what has rendered again.
const mockRenderedTexts = [];
jest.mock('../../src/components/display/AppText.js', () => {
  const AppText = jest.requireActual('../../src/components/display/AppText.js').default;
  return function RecordingText(props) {
    const parts = [props.children].flat().filter((child) => child && typeof child !== 'object');
    mockRenderedTexts.push(parts.join(''));
    return <AppText {...props} />;
  };
});

async function recordRenderedTexts(runAction) {
  mockRenderedTexts.length = 0;
  await runAction();
  return new Set(mockRenderedTexts);
}

test('typing in the claim editor renders only that field', async () => {
  await launchApp({ claims: [{}] });
  await tapControls('New Claim');
  await fillFields({ 'Carrier contact': 'D' });
  expect(await recordRenderedTexts(() => fillFields({ 'Carrier contact': 'De' }))).toEqual(
    new Set(['Carrier contact']),
  );
});

test('the first keystroke also renders the frame, but no section', async () => {
  await launchApp({ claims: [{}] });
  await tapControls('New Claim');
  expect(await recordRenderedTexts(() => fillFields({ 'Carrier contact': 'D' }))).toEqual(
    new Set(['Carrier contact', 'Cancel', 'New Claim', 'Save Claim']),
  );
});

test('typing a description renders only that field', async () => {
  await launchClaimDetail();
  await tapControls(/^Carton/);
  await fillFields({ Description: 'T' });
  expect(await recordRenderedTexts(() => fillFields({ Description: 'Ti' }))).toEqual(
    new Set(['Description']),
  );
});

test('toggling evidence renders no unchanged row or section', async () => {
  const sharedFields = { missing: ['Photos taken', 'Commercial invoice'], nextAction: 'Call' };
  await launchApp({
    claims: [
      { ...sharedFields, carrier: 'Edited', notes: 'Torn wrap', dueDate: '2027-02-01' },
      { ...sharedFields, carrier: 'Other' },
      { carrier: 'Other', status: 'filed' },
    ],
  });
  await tapControls('Claims', 'Edited');
  const texts = [...(await recordRenderedTexts(() => tapControls('Photos taken')))];

  expect(texts).toContain('Photos taken');
  expect(
    texts.filter((text) =>
      /Other|Carton|Line items|Bill of lading|Torn wrap|Estimated|Delivered|Duplicate|Filed, waiting/.test(
        text,
      ),
    ),
  ).toEqual([]);
});

test('a search keystroke renders no row that stays listed', async () => {
  await launchApp({ claims: [{}, { carrier: 'Ridgeway' }] });
  await tapControls('Claims');
  expect(await recordRenderedTexts(() => fillFields({ Search: 'north' }))).not.toContain(
    'Northline Freight',
  );
});
