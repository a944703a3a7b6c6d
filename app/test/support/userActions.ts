import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from './flushPromises';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(flushPromises);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
