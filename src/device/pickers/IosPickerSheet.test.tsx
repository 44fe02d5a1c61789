import { fireEvent, screen } from '@testing-library/react-native';
import { setDeviceTimeZone } from '../../../test/native/modules/timeZone';
import { renderPicker } from '../../../test/native/renderPicker';
import { DatePicker } from './DatePicker';
import { TimePicker } from './TimePicker';

const DATE_PROPS = { value: '2027-01-20', minimumDate: '2027-01-01', maximumDate: '2027-01-22' };

function selectInstant(instant) {
  fireEvent(screen.getByLabelText('Vente'), 'change', {
    nativeEvent: { timestamp: Date.parse(instant) },
  });
}

beforeEach(() => setDeviceTimeZone('Pacific/Auckland'));

test('limits the calendar to the allowed dates', () => {
  renderPicker(DatePicker, DATE_PROPS);

  expect(screen.getByLabelText('Vente').props).toMatchObject({
    minimumDate: Date.parse('2027-01-01T12:00:00+13:00'),
    maximumDate: Date.parse('2027-01-22T12:00:00+13:00'),
  });
});

test('gives the calendar the display preferences of the app', () => {
  renderPicker(DatePicker, DATE_PROPS);

  expect(screen.getByLabelText('Vente').props).toMatchObject({
    locale: 'fr',
    themeVariant: 'dark',
  });
});

test('confirms only the last selected date', () => {
  const { onConfirm } = renderPicker(DatePicker, DATE_PROPS);
  selectInstant('2027-01-04T12:00:00+13:00');
  selectInstant('2027-01-05T12:00:00+13:00');

  fireEvent.press(screen.getByRole('button', { name: 'OK' }));

  expect(onConfirm.mock.calls).toEqual([['2027-01-05']]);
});

test('confirms an untouched time unchanged', () => {
  const { onConfirm } = renderPicker(TimePicker, { value: '00:30' });

  fireEvent.press(screen.getByRole('button', { name: 'OK' }));

  expect(onConfirm).toHaveBeenCalledWith('00:30');
});

test.each(['Annuler', 'Fermer'])('cancels with the "%s" button', name => {
  const { onCancel } = renderPicker(DatePicker, DATE_PROPS);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
