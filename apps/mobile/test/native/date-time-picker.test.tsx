import { fireEvent, render, screen } from '@testing-library/react-native';
import { dateTimePickerService } from '../../src/device/native/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');

const createPicker = (props) => (
  <dateTimePickerService.Picker
    mode="date"
    value="2026-03-08"
    language="en"
    onChange={() => {}}
    onDismiss={() => {}}
    {...props}
  />
);

test.each([
  ['date', '2026-03-08'],
  ['time', '02:30'],
])('mode=%s reports an unchanged value=%s as it was given', (mode, value) => {
  const onChange = jest.fn();
  render(createPicker({ mode, value, onChange }));

  fireEvent(screen.root, 'valueChange', {}, screen.root.props.value);

  expect(onChange).toHaveBeenCalledWith(value);
});

test('a render keeps the handlers, whose change would reset the dialog on Android', () => {
  render(createPicker({}));
  const { onValueChange, onDismiss } = screen.root.props;

  screen.rerender(createPicker({}));

  expect(screen.root.props.onValueChange).toBe(onValueChange);
  expect(screen.root.props.onDismiss).toBe(onDismiss);
});

test('reports to the onChange of the latest render', () => {
  const onChange = jest.fn();
  render(createPicker({}));
  screen.rerender(createPicker({ onChange }));

  fireEvent(screen.root, 'valueChange', {}, new Date('2026-03-09T12:00:00Z'));

  expect(onChange).toHaveBeenCalledWith('2026-03-09');
});
