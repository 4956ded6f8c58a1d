import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { CodeInput } from '../../src/components/inputs/CodeInput';
import { DateTimeField } from '../../src/components/inputs/DateTimeField';
import { FieldError } from '../../src/components/inputs/FieldFrame';
import { SearchField } from '../../src/components/inputs/SearchField';
import { SwitchRow } from '../../src/components/inputs/SwitchRow';
import { renderWithProviders } from '../support/renderWithProviders';

it.each([
  ['a second code replaces the first', 'AAAA2222k7mq 4xpd', 'K7MQ4XPD'],
  ['a ninth character is ignored', 'AAAA2222K', 'AAAA2222'],
])('in a full CodeInput, %s', (_name, text, expectedCode) => {
  const onChange = jest.fn();
  renderWithProviders(
    <CodeInput label="Code" kind="letters" value="AAAA2222" onChange={onChange} />,
  );

  fireEvent.changeText(screen.getByLabelText('Code'), text);

  expect(onChange).toHaveBeenCalledWith(expectedCode);
});

it('FieldError announces its message to screen readers', () => {
  renderWithProviders(<FieldError message="Code not valid" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Code not valid');
});

it.each([
  ['date', '2027-03-10'],
  ['datetime', '2027-03-11T04:30:00.000Z'],
] as const)('DateTimeField in mode %s reports 23:30:45 local time as %s', (mode, expected) => {
  const onChange = jest.fn();
  renderWithProviders(
    <DateTimeField label="Start" mode={mode} value="2027-01-08" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('button', { name: /^Start/ }));
  fireEvent.changeText(screen.getByLabelText('Date or time'), '2027-03-10T23:30:45');

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('SearchField searches once for the trimmed text after typing stops', () => {
  const onSearch = jest.fn();
  renderWithProviders(<SearchField label="Search" onSearch={onSearch} />);

  fireEvent.changeText(screen.getByLabelText('Search'), 'Da');
  fireEvent.changeText(screen.getByLabelText('Search'), 'Dana ');
  act(() => jest.advanceTimersByTime(1000));

  expect(onSearch.mock.calls).toEqual([['Dana']]);
});

it('SwitchRow toggles on a tap on its label', () => {
  const onChange = jest.fn();
  renderWithProviders(<SwitchRow label="All day" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByText('All day'));

  expect(onChange).toHaveBeenCalledWith(true);
});
