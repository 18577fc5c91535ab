import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press } from '../../test/acting';
import { DateTimeInput } from './DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

test('on Android, the dialog opens on the value, and only picking changes it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = jest.fn();
  await render(
    <DateTimeInput mode="date" label="Starts" value="2027-01-31" text="Sun 31 Jan" onChange={onChange} />,
  );
  await press('Starts: Sun 31 Jan');
  const [[dialog]] = DateTimePickerAndroid.open.mock.calls;
  expect(dialog).toEqual({ mode: 'date', value: new Date(2027, 0, 31), onValueChange: expect.any(Function) });
  expect(onChange).not.toHaveBeenCalled();

  dialog.onValueChange({}, new Date(2027, 1, 1));
  expect(onChange).toHaveBeenCalledWith('2027-02-01');
});

test('on iOS, a picked time comes out as it was shown', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onChange = jest.fn();
  await render(<DateTimeInput mode="time" label="Starts" value="09:00" onChange={onChange} />);
  await fireEvent(screen.getByLabelText('Starts'), 'valueChange', {}, new Date(2027, 0, 31, 17, 5));
  expect(onChange).toHaveBeenCalledWith('17:05');
});
