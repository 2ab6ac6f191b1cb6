import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { launchApp, launchClaimDetail } from '../support/launchApp.js';
import { getControl, tapControls } from '../support/user.js';

/** iOS queues an announcement; Android reads the live region around the text. */
function isAnnounced(message) {
  if (Platform.OS === 'ios') {
    return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.some(
      ([text, { queue }]) => text === message && queue,
    );
  }
  return screen
    .UNSAFE_getAllByProps({ accessibilityLiveRegion: 'polite' })
    .some((region) => region.findAllByProps({ children: message }).length > 0);
}

test('a field error is announced', async () => {
  await launchApp();
  await tapControls('New Claim', 'Save Claim');
  expect(isAnnounced('Enter the carrier.')).toBe(true);
});

test('a toast is announced', async () => {
  await launchClaimDetail();
  await tapControls('Archive');
  expect(isAnnounced('Claim archived')).toBe(true);
});

test('a notice is announced', async () => {
  await launchClaimDetail({ missing: ['Photos taken'] });
  await tapControls('Photos taken');
  expect(isAnnounced('Everything required is in hand.')).toBe(true);
});

test('a switch is named through accessibilityLabel', async () => {
  await launchClaimDetail();
  await tapControls(/^Carton/);
  expect(getControl('Resolved').props.accessibilityLabel).toBe('Resolved');
});

test('the label of a picker includes its value', async () => {
  await launchApp();
  await tapControls('New Claim');
  expect(screen.getByLabelText('Claim type, Damaged')).toBeOnTheScreen();
});
