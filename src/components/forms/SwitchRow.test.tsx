import { render, screen } from '@testing-library/react-native';
import { SwitchRow } from './SwitchRow';

beforeEach(() => {
  render(<SwitchRow title="Auto-renew" value onChange={jest.fn()} />);
});

test('the native switch receives the title as its label', () => {
  expect(screen.getByRole('switch')).toHaveProp(
    'accessibilityLabel',
    'Auto-renew',
  );
});

test('the switch is centred vertically in its row', () => {
  expect(screen.getByRole('switch')).toHaveStyle({ alignSelf: 'center' });
});
