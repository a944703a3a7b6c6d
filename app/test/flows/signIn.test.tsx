import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { EMAIL } from '../support/MemoryServer';
import { renderApp } from '../support/renderApp';

test("Sign-in refuses a plain HTTP server address and accepts the family's own", async () => {
  await renderApp({ isSignedIn: false });
  fireEvent.press(await screen.findByRole('button', { name: 'Server' }));

  fireEvent.changeText(screen.getByLabelText('Server address'), 'http://family.example.org');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('alert')).toHaveTextContent(/https/);

  fireEvent.changeText(screen.getByLabelText('Server address'), 'family.example.org');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('https://family.example.org')).toBeOnTheScreen();
});

test('the code step stays above a keyboard that opened for the e-mail step', async () => {
  await renderApp({ isSignedIn: false });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), EMAIL);
  fireEvent(screen.getByTestId('keyboard-avoiding-root'), 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
  });
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));

  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByLabelText('Code');

  expect(screen.getByTestId('keyboard-avoiding-root')).toHaveStyle({ paddingBottom: 300 });
});
