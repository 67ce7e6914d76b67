import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { getAdapters } from '@/adapters/registry';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { Sheet } from './Sheet';
import { Text } from './Text';

const onClose = jest.fn();

function renderSheet(props) {
  return renderScreen(() => (
    <>
      <Text>Screen content</Text>
      <Sheet title="Filters" onClose={onClose} {...props} />
    </>
  ));
}

async function pressAndroidBack() {
  const [listener] = getAdapters().backButton.subscribe.mock.lastCall;
  await act(async () => listener());
}

it('closes on Close', async () => {
  await renderSheet();

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("closes on Android's back button", async () => {
  await renderSheet();

  await pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("closes on VoiceOver's escape gesture", async () => {
  await renderSheet();

  fireEvent(screen.getByLabelText('Filters'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('releases the back button when it unmounts', async () => {
  const unsubscribe = jest.fn();
  getAdapters().backButton.subscribe.mockReturnValue(unsubscribe);
  await renderSheet();

  await screen.unmountAsync();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

it('closes with unsaved changes only after Discard', async () => {
  await renderSheet({ hasUnsavedChanges: true });
  await pressAndroidBack();
  expect(onClose).not.toHaveBeenCalled();

  await pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('stays open when the back button dismisses the discard question', async () => {
  await renderSheet({ hasUnsavedChanges: true });
  await pressAndroidBack();

  await pressAndroidBack();

  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('hides the screen behind it from screen readers', async () => {
  await renderSheet();

  expect(screen.getByText('Screen content', { includeHiddenElements: true })).not.toBeVisible();
});

it('scrolls to the focused field and its label when the keyboard opens', async () => {
  await renderSheet();
  const measureLayout = (_container, onSuccess) => onSuccess(0, 300);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({ measureLayout });

  const [, handleKeyboardShow] = KeyboardEvents.addListener.mock.lastCall;
  handleKeyboardShow();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 264 });
});
