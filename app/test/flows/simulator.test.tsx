import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, ScrollView } from 'react-native';
import { v7 as createId } from 'uuid';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const CHART_WIDTH = 340;
const STORY_CHART = 'Chart of my money over time';
const WHAT_IF_CHART = 'Chart of my Savings in the future';

/** €100 at 10% a month with no bonus: €110 after April, and €121 after May. Today is 15 June. */
function seedSavings(server) {
  server.applyEdit({ table: 'families', row: { id: createId(), bonusRate: 0 } });
  const ava = server.addChild('Ava', { teachingRate: 10, teachingFrom: '2025-04' });
  const lodgement = {
    accountId: ava.savingsAccountId,
    kind: 'LODGEMENT',
    amountMinor: 10_000,
    date: '2025-04-10',
  };
  server.applyEdit({ table: 'transactions', row: { id: createId(), ...lodgement } });
  server.postInterest({ type: 'CATCH_UP', accountIds: [ava.savingsAccountId], month: '2025-05' });
  return ava;
}

async function openChart(screenName, chartName) {
  await renderApp({ seed: seedSavings });
  await pressButton(/^Ava/);
  await pressButton(screenName);
  const chart = await screen.findByRole('adjustable', { name: chartName });
  act(() => chart.props.onLayout({ nativeEvent: { layout: { width: CHART_WIDTH } } }));
  return chart;
}

/** Returns the function that lifts the finger. */
function startDrag(chart, { deltaX, deltaY }) {
  const start = { locationX: 200, locationY: 100, pageX: 230, pageY: 300 };
  const end = { nativeEvent: { pageX: start.pageX + deltaX, pageY: start.pageY + deltaY } };
  fireEvent(chart, 'responderGrant', { nativeEvent: start });
  fireEvent(chart, 'responderMove', end);
  return () => fireEvent(chart, 'responderRelease', end);
}

function dragOnChart(chart, deltas) {
  const endDrag = startDrag(chart, deltas);
  endDrag();
}

function isScrollEnabled() {
  return screen.UNSAFE_getAllByType(ScrollView).at(-1).props.scrollEnabled;
}

function listAxisLabels(chart) {
  return chart.findAll((node) => node.type === 'RNSVGTSpan').map((node) => node.props.content);
}

async function enterPin(pin) {
  for (const digit of pin) await pressButton(digit);
}

async function handOverDevice() {
  await pressButton(/^Ava/);
  await pressButton('Hand to Ava');
  await enterPin('2580');
  await enterPin('2580');
  await pressButton('Lock and hand over');
}

describe('the story chart', () => {
  test('has a money axis and a date axis', async () => {
    const chart = await openChart(/^My money's story/, STORY_CHART);
    expect(listAxisLabels(chart)).toEqual(expect.arrayContaining(['€0', '€100', 'May', 'Jun']));
  });

  test('reads out the day under a horizontal drag', async () => {
    const chart = await openChart(/^My money's story/, STORY_CHART);
    dragOnChart(chart, { deltaX: -30, deltaY: 2 });
    expect(screen.getByTestId('chart-amount')).toHaveTextContent('€110.00');
  });

  test('disables scrolling for the duration of a horizontal drag', async () => {
    const chart = await openChart("My money's story", STORY_CHART);
    const endDrag = startDrag(chart, { deltaX: -30, deltaY: 2 });
    expect(isScrollEnabled()).toBe(false);
    endDrag();
    expect(isScrollEnabled()).toBe(true);
  });

  test('leaves a vertical drag to the scroll view', async () => {
    const chart = await openChart(/^My money's story/, STORY_CHART);
    dragOnChart(chart, { deltaX: -10, deltaY: 60 });
    expect(chart.props.onResponderTerminationRequest()).toBe(true);
    expect(screen.getByTestId('chart-amount')).toHaveTextContent('€121.00');
  });

  test('lets a screen reader step through its days', async () => {
    const chart = await openChart(/^My money's story/, STORY_CHART);
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(chart).toHaveAccessibilityValue({
      text: '14 Jun 2025: Interest on interest €1.00, Interest €20.00, What I put in €100.00',
    });
  });
});

test('the native slider redraws the What if? chart', async () => {
  const chart = await openChart(/^What if/, WHAT_IF_CHART);
  const nativeSlider = screen
    .getByRole('adjustable', { name: 'I wait for' })
    .find((node) => node.type === 'RNCSlider');
  fireEvent(nativeSlider, 'change', { nativeEvent: { value: 0 } });

  expect(screen.getByTestId('chart-amount')).toHaveTextContent('€161.05');
  expect(listAxisLabels(chart)).toEqual(['€0', '€50', '€100', '€150', '€200', 'Jul', 'Aug']);
});

test('the PIN pad returns once the delay after three wrong PINs has passed', async () => {
  const { device } = await renderApp({ seed: seedSavings });
  await handOverDevice();
  await pressButton('For grown-ups');
  await enterPin('111122223333');
  expect(await screen.findByText('Try again in 30 seconds.')).toBeOnTheScreen();

  await act(async () => device.clock.advanceTime(30_000));
  await enterPin('2580');
  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('with reduced motion, the celebration appears without animating', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  const { server, seeded: ava } = await renderApp({ seed: seedSavings });
  const goal = { id: createId(), childId: ava.id, name: 'Kite', emoji: '🪁', amountMinor: 2_000 };
  await act(async () => server.applyEdit({ table: 'goals', row: goal }));
  await handOverDevice();

  await screen.findByText('You did it!');
  const [petal] = screen.getAllByTestId('petal', { includeHiddenElements: true });
  expect(petal).toHaveStyle({ transform: [{ rotate: '0deg' }, { translateY: -54 }] });
});

test('two reached goals are celebrated in the same modal', async () => {
  const { server, seeded: ava } = await renderApp({ seed: seedSavings });
  for (const name of ['Kite', 'Ball']) {
    const goal = { id: createId(), childId: ava.id, name, emoji: '🪁', amountMinor: 2_000 };
    await act(async () => server.applyEdit({ table: 'goals', row: goal }));
  }
  await handOverDevice();
  await screen.findByText(/for Kite/);
  const firstModal = screen.UNSAFE_getByType(Modal).instance;

  await pressButton('Hooray!');

  expect(screen.getByText(/for Ball/)).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance === firstModal).toBe(true);
});
