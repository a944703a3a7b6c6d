import { act, renderHook } from '@testing-library/react-native';
import { useDelayedFlag } from '../../src/ui/form/useDelayedFlag';

const DELAY_MS = 150;

function renderActiveFlag() {
  return renderHook((isActive: boolean) => useDelayedFlag(isActive, DELAY_MS), {
    initialProps: true,
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [DELAY_MS - 1, false],
  [DELAY_MS, true],
])('after %d ms of activity, the flag is %s', (elapsedMs, expected) => {
  const { result } = renderActiveFlag();
  act(() => jest.advanceTimersByTime(elapsedMs));
  expect(result.current).toBe(expected);
});

test('a second activation waits for the delay again', () => {
  const { result, rerender } = renderActiveFlag();
  act(() => jest.advanceTimersByTime(DELAY_MS));
  rerender(false);
  rerender(true);
  expect(result.current).toBe(false);
});
