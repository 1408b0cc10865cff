import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { KeyboardSafeView } from './KeyboardSafeView';

const WINDOW_HEIGHT = 800;
const SYSTEM_BARS_HEIGHT = 72;
const [SHOW_EVENT, HIDE_EVENT] = Platform.select({
  ios: ['keyboardWillShow', 'keyboardWillHide'],
  android: ['keyboardDidShow', 'keyboardDidHide'],
});

const emitKeyboardEvent = (eventName, screenY) =>
  act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));

test('pads by the covered height, and only while the keyboard is open', async () => {
  render(<KeyboardSafeView testID="view" bottomInset={24} />);
  const view = screen.getByTestId('view');
  const nativeEvent = { layout: { y: 0, height: WINDOW_HEIGHT } };
  await act(async () => fireEvent(view, 'layout', { nativeEvent, persist() {} }));

  for (const keyboardHeight of [300, 260]) {
    await emitKeyboardEvent(SHOW_EVENT, WINDOW_HEIGHT - keyboardHeight);
    expect(view).toHaveStyle({ paddingBottom: keyboardHeight - 24 });

    await emitKeyboardEvent(HIDE_EVENT, WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT);
    expect(view).toHaveStyle({ paddingBottom: 0 });
  }
});
