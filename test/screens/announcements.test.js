import { AccessibilityInfo } from 'react-native';
import { launchApp, launchClaimDetail } from '../support/launchApp.js';
import { advanceTime, expectNoText, tapControls } from '../support/user.js';

test('a field error is announced', async () => {
  await launchApp();
  await tapControls('New Claim', 'Save Claim');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter the carrier.');
});

test('a toast is announced', async () => {
  await launchClaimDetail();
  await tapControls('Archive');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Claim archived');
});

test.each([
  ['a tap', () => tapControls('Claim archived')],
  ['its timeout', () => advanceTime(3000)],
])('a toast is dismissed by %s', async (_name, dismissToast) => {
  await launchClaimDetail();
  await tapControls('Archive');
  await dismissToast();
  expectNoText('Claim archived');
});
