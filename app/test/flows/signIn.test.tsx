import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { EMAIL } from '../support/MemoryServer';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/userActions';

async function saveServerAddress(address: string) {
  await renderApp({ isSignedIn: false });
  await pressButton('Server');
  await fillField('Server address', address);
  await pressButton('Save');
}

test('Sign-in refuses a plain HTTP server address', async () => {
  await saveServerAddress('http://family.example.org');

  expect(await screen.findByRole('alert')).toHaveTextContent(/https/);
});

test('Sign-in reads a server address without a scheme as HTTPS', async () => {
  await saveServerAddress('family.example.org');

  expect(await screen.findByText('https://family.example.org')).toBeOnTheScreen();
});

test('the code step stays above a keyboard that opened for the e-mail step', async () => {
  await renderApp({ isSignedIn: false });
  await fillField('E-mail', EMAIL);
  fireEvent(screen.getByTestId('keyboard-avoiding-root'), 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
  });
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));

  await pressButton('Send code');
  await screen.findByLabelText('Code');

  expect(screen.getByTestId('keyboard-avoiding-root')).toHaveStyle({ paddingBottom: 300 });
});
