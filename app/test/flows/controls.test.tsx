import { act, render, screen } from '@testing-library/react-native';
import { LoadingState } from '../../src/ui/LoadingState';
import { SwitchRow } from '../../src/ui/SwitchRow';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

test('a switch passes its name in the prop that the native view reads', () => {
  render(<SwitchRow label="Simple mode" value={false} onChange={jest.fn()} />);
  expect(screen.getByLabelText('Simple mode')).toHaveProp('accessibilityLabel', 'Simple mode');
});

test('a loading state is one named element for screen readers', () => {
  render(<LoadingState label="Loading devices" />);
  expect(screen.getByRole('progressbar', { name: 'Loading devices' })).toBeOnTheScreen();
});

test('a screen without actions shows its error message', async () => {
  const { device } = await renderApp();
  await pressButton('Settings');
  await pressButton(/^Export and backup/);
  await act(async () => device.setOnline(false));
  expect(screen.getByText('Connect to export or back up')).toBeOnTheScreen();
});
