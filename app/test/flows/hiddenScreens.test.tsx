import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/userActions';

// Virtualised lists render on timers, which would otherwise fire outside `act`.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

/** Lodges €20.00 on the Account screen, with Home and Child hidden below it. */
async function lodgeAboveHome() {
  const { device } = await renderApp({ seed: (server) => server.addChild('Ava') });
  await pressButton(/^Ava, total/);
  await pressButton('Everyday');
  await pressButton('Lodge');
  await fillField('Amount', '20');
  await pressButton('Save');
  return device;
}

function getHomeBalance() {
  return screen.getByText(/^Can spend/, { includeHiddenElements: true });
}

test('a save does not render hidden screens at once', async () => {
  await lodgeAboveHome();
  expect(getHomeBalance()).toHaveTextContent('Can spend €0.00');
});

test('a hidden screen is updated before a swipe back can reveal it', async () => {
  const device = await lodgeAboveHome();
  act(() => device.clock.advanceTime(250));
  expect(getHomeBalance()).toHaveTextContent('Can spend €20.00');
});

test('going back updates a hidden screen without the delay', async () => {
  await lodgeAboveHome();
  await pressButton('Back');
  await pressButton('Back');
  expect(getHomeBalance()).toHaveTextContent('Can spend €20.00');
});
