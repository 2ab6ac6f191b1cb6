import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateDialog from '../../src/device/DateDialog.js';

const EVENING = new Date(2025, 2, 3, 19, 30);
const callbacks = { onSelect: jest.fn(), onCancel: jest.fn(), onError: jest.fn() };
const buildDialog = (props) => (
  <DateDialog title="Due date" initialDate="2025-03-09" {...callbacks} {...props} />
);

function defineIosTests() {
  const getPicker = () => screen.UNSAFE_getByType(DateTimePicker);
  beforeEach(() => {
    render(buildDialog());
  });

  test('the picker is inline, light and at local noon', () => {
    expect(getPicker().props).toMatchObject({
      display: 'inline',
      themeVariant: 'light',
      value: new Date(2025, 2, 9, 12),
    });
  });

  test('Done commits the shown date without a picker event', () => {
    fireEvent.press(screen.getByLabelText('Done'));
    expect(callbacks.onSelect).toHaveBeenCalledWith('2025-03-09');
  });

  test('an evening date stays that date', () => {
    fireEvent(getPicker(), 'valueChange', {}, EVENING);
    fireEvent.press(screen.getByLabelText('Done'));
    expect(callbacks.onSelect).toHaveBeenCalledWith('2025-03-03');
  });

  test('Close selects nothing', () => {
    fireEvent(getPicker(), 'valueChange', {}, EVENING);
    fireEvent.press(screen.getByLabelText('Close'));
    expect([callbacks.onSelect.mock.calls.length, callbacks.onCancel.mock.calls.length]).toEqual([
      0, 1,
    ]);
  });
}

function defineAndroidTests() {
  const getOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];
  beforeEach(() => {
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    render(buildDialog());
  });

  test('the dialog opens at local noon, with no limit, zone or onChange', () => {
    expect(getOptions()).toEqual({
      mode: 'date',
      value: new Date(2025, 2, 9, 12),
      onValueChange: expect.any(Function),
      onDismiss: callbacks.onCancel,
      onError: callbacks.onError,
    });
  });

  test('a new callback does not reopen it', () => {
    screen.rerender(buildDialog({ onSelect: jest.fn() }));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('an evening date stays that date', () => {
    getOptions().onValueChange({}, EVENING);
    expect(callbacks.onSelect).toHaveBeenCalledWith('2025-03-03');
  });
}

describe(Platform.OS, Platform.select({ ios: defineIosTests, android: defineAndroidTests }));
