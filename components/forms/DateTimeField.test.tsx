import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/test/render';

import { DateTimeField } from './DateTimeField';

function renderField(onChange = jest.fn()) {
  const value = new Date('2026-05-02T16:00:00Z');
  renderWithProviders(
    <DateTimeField label="Start" mode="time" value={value} timeZone="Pacific/Honolulu" onChange={onChange} />,
  );
}

test('shows the value in the given time zone', () => {
  renderField();

  expect(screen.getByText('6:00 AM')).toBeOnTheScreen();
});

test('reports the picked value', () => {
  const onChange = jest.fn();
  renderField(onChange);

  fireEvent.press(screen.getByText('6:00 AM'));
  fireEvent.changeText(screen.getByLabelText('Picker'), '2026-05-02T17:30:00Z');

  expect(onChange).toHaveBeenCalledWith(new Date('2026-05-02T17:30:00Z'));
});
