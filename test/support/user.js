// The actions of a user on the rendered app, addressed by the labels that the user sees.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { convertToLocalNoon } from '../../src/utils/calendarDate.js';

/** Advances the fake clock, and flushes the promises and renders that result. */
export async function advanceTime(durationMs = 50) {
  await act(async () => {});
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function runAndSettle(runAction) {
  await act(async () => {
    runAction();
  });
  await advanceTime();
}

export function fireAndSettle(element, eventName, ...args) {
  return runAndSettle(() => fireEvent(element, eventName, ...args));
}

/**
 * Finds a control by its label, its label followed by a value, or its text. Returns the last match,
 * because a sheet or a dialog renders after the screen below it.
 */
export function getControl(label) {
  return (
    screen.queryAllByLabelText(label).at(-1) ??
    screen.queryAllByLabelText(new RegExp(`^${label}, `)).at(-1) ??
    screen.getAllByText(label).at(-1)
  );
}

export async function tapControls(...labels) {
  for (const label of labels) await fireAndSettle(getControl(label), 'press');
}

export async function doubleTapControl(label) {
  const control = getControl(label);
  await runAndSettle(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

/** Touches the control at `pageY`, as a finger does; `tapControls` activates it without a touch. */
export async function touchControl(label, pageY = 300) {
  const control = getControl(label);
  const nativeEvent = { pageX: 100, pageY, timestamp: Date.now() };
  fireEvent(control, 'startShouldSetResponderCapture', { nativeEvent });
  await fireAndSettle(
    control,
    control.type === 'View' ? 'press' : 'valueChange',
    !control.props.value,
  );
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireAndSettle(getControl(label), 'changeText', text);
  }
}

export function getFieldText(label) {
  return getControl(label).props.value;
}

export function getFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];
}

export async function chooseOption(label, value) {
  if (Platform.OS === 'ios') {
    await tapControls(label);
    await fireAndSettle(screen.UNSAFE_getByType(Picker), 'valueChange', value);
    await tapControls('Done');
  } else {
    const pickers = screen.UNSAFE_getAllByType(Picker);
    const picker = pickers.findLast(({ props }) =>
      props.accessibilityLabel.startsWith(`${label}, `),
    );
    await fireAndSettle(picker, 'valueChange', value);
  }
}

export async function pickDate(label, calendarDate) {
  const date = convertToLocalNoon(calendarDate);
  if (Platform.OS === 'ios') {
    await tapControls(label);
    await fireAndSettle(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
    await tapControls('Done');
  } else {
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    await tapControls(label);
    await runAndSettle(() => openDialog.mock.lastCall[0].onValueChange({}, date));
  }
}

export function getDateText(label) {
  return within(getControl(label)).getByText(/\d{4}$|No date/).props.children;
}

export async function swipeRow(name, translationX) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`swipe-${name}`), [
      { translationX: 0 },
      { translationX },
    ]);
  });
  await advanceTime(300);
}

/** Android's Back button, or the event that iOS sends when it has blocked a back swipe. */
export function navigateBackNatively() {
  if (Platform.OS === 'android') {
    return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
  }
  const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  return fireAndSettle(nativeScreen, 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });
}

export async function changeAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

export function expectText(text) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryAllByText(text).map(({ props }) => props.children)).toEqual([]);
}
