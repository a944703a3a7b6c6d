import { fireEvent, screen } from '@testing-library/react-native';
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
