import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import '../../../test/native/modules/androidPlatform';
import { setDeviceTimeZone } from '../../../test/native/modules/timeZone';
import { renderPicker } from '../../../test/native/renderPicker';
import { DatePicker } from './DatePicker';
import { TimePicker } from './TimePicker';

const DATE_PROPS = { value: '2027-01-20', maximumDate: '2027-01-22' };

// Jest resolves the library's iOS files, in which these two functions only log a warning.
const openDialog = jest.spyOn(DateTimePickerAndroid, 'open');
const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss');

function getDialogOptions() {
  return openDialog.mock.lastCall[0];
}

beforeEach(() => {
  setDeviceTimeZone('Pacific/Auckland');
  openDialog.mockClear().mockReturnValue(undefined);
  dismissDialog.mockClear().mockResolvedValue(true);
});

test('opens a calendar in the time zone of the device', () => {
  renderPicker(DatePicker, DATE_PROPS);

  expect(getDialogOptions()).toMatchObject({
    mode: 'date',
    value: new Date('2027-01-20T12:00:00+13:00'),
    maximumDate: new Date('2027-01-22T12:00:00+13:00'),
  });
});

test('confirms the local date that was picked', () => {
  const { onConfirm } = renderPicker(DatePicker, DATE_PROPS);

  getDialogOptions().onValueChange({}, new Date('2027-01-05T12:00:00+13:00'));

  expect(onConfirm).toHaveBeenCalledWith('2027-01-05');
});

test('confirms the time that was picked', () => {
  const { onConfirm } = renderPicker(TimePicker, { value: '14:32' });

  getDialogOptions().onValueChange({}, new Date('2001-01-01T08:05:00Z'));

  expect(onConfirm).toHaveBeenCalledWith('08:05');
});

test.each(['onDismiss', 'onError'])('cancels when the library calls %s', callbackName => {
  const { onCancel } = renderPicker(DatePicker, DATE_PROPS);

  getDialogOptions()[callbackName]();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('does not reopen when a callback changes', () => {
  const props = renderPicker(DatePicker, DATE_PROPS);

  screen.rerender(<DatePicker {...props} onConfirm={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('reports to the latest callback', () => {
  const props = renderPicker(DatePicker, DATE_PROPS);
  const latestOnCancel = jest.fn();
  screen.rerender(<DatePicker {...props} onCancel={latestOnCancel} />);

  getDialogOptions().onDismiss();

  expect(latestOnCancel).toHaveBeenCalledTimes(1);
});

test('closes the dialog when it is unmounted', () => {
  renderPicker(DatePicker, DATE_PROPS);

  screen.unmount();

  expect(dismissDialog).toHaveBeenCalledWith('date');
});
