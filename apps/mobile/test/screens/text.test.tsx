import { render, screen } from '@testing-library/react-native';
import { Text } from '../../src/ui';

test.each([
  ['7 h 30 m', '7\u00A0h 30\u00A0m'],
  ['Starts at 6:00 AM', 'Starts at 6:00\u00A0AM'],
  ['8 members', '8 members'],
  ['3 más', '3 más'],
])('joins only a number and its unit in %j', (text, expectedText) => {
  render(<Text>{text}</Text>);

  expect(screen.toJSON().children).toEqual([expectedText]);
});

test('keeps the spaces of text that can be copied', () => {
  render(<Text selectable>6:00 AM</Text>);

  expect(screen.toJSON().children).toEqual(['6:00 AM']);
});
