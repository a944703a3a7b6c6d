import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

function isSwipeBackEnabled() {
  return screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled;
}

/** Focuses an input whose bottom edge is at 450, then resizes the scroll view around it. */
async function resizeAroundInput(viewportHeight: number) {
  await renderApp({ isSignedIn: false });
  await screen.findByLabelText('E-mail');
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // Jest's ScrollView has no native content view, and its inputs have no layout.
  scrollView.props.innerViewRef.current = {};
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_content, onSuccess) => onSuccess(16, 400, 358, 50),
  });
  scrollView.instance.scrollTo.mockClear();
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  return scrollView.instance;
}

test('the swipe back is disabled once a form has unsaved text', async () => {
  await renderApp();
  await pressButton('Add child');
  expect(isSwipeBackEnabled()).toBe(true);
  await fillField('Name', 'Ava');
  expect(isSwipeBackEnabled()).toBe(false);
});

test('a focused input that the keyboard covers scrolls into view', async () => {
  const { scrollTo } = await resizeAroundInput(250);
  expect(scrollTo).toHaveBeenCalledWith({ y: 232 });
});

test('a focused input above the keyboard does not scroll', async () => {
  const { scrollTo } = await resizeAroundInput(500);
  expect(scrollTo).not.toHaveBeenCalled();
});
