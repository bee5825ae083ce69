import { act, renderHook } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import { createStore } from 'zustand/vanilla';
import { RuntimeContext } from '../../src/features/session/contexts';
import { useOutboxSelector } from '../../src/features/session/use-outbox-selector';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Renders the outbox's command count on a screen, adds one command, and returns the hook's result. */
function addCommandOnScreen({ isFocused }) {
  const store = createStore(() => ({ commands: [] }));
  const runtime = { outbox: { store } };
  const navigation = { isFocused: () => isFocused };
  const wrapper = ({ children }) => (
    <RuntimeContext value={runtime}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </RuntimeContext>
  );
  const { result } = renderHook(() => useOutboxSelector(({ commands }) => commands.length), { wrapper });
  act(() => store.setState({ commands: [{ id: 'first' }] }));
  return result;
}

test('the focused screen renders a command at once', () => {
  expect(addCommandOnScreen({ isFocused: true }).current).toBe(1);
});

test('a covered screen does not render a command at once', () => {
  expect(addCommandOnScreen({ isFocused: false }).current).toBe(0);
});

test('a covered screen renders a command within 150 ms', () => {
  const result = addCommandOnScreen({ isFocused: false });

  act(() => jest.advanceTimersByTime(150));

  expect(result.current).toBe(1);
});
