import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { EMAIL } from '../../support/MemoryServer';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('Back on the code step returns to the e-mail step', async () => {
  await renderApp({ isSignedIn: false });
  await fillField('E-mail', EMAIL);
  await pressButton('Send code');
  await screen.findByLabelText('Code');
  await pressHardwareBack();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});

test('Back asks before it discards typed text', async () => {
  await renderApp();
  await pressButton('Add child');
  await fillField('Name', 'Ava');
  await pressHardwareBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
