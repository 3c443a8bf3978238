import {act, render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {
  DeviceEventEmitter,
  Keyboard,
  ScrollView,
  TextInput,
} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {Sheet} from '../../../components/generic/Sheet';
import {createI18n} from '../../../translation';

jest.useFakeTimers();

const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 375, height: 667},
  insets: {top: 20, right: 0, bottom: 0, left: 0},
};

async function openSheet() {
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <I18nextProvider i18n={createI18n('en', 'en-GB')}>
        <Sheet title="Reason" isVisible onClose={() => {}}>
          <TextInput multiline />
        </Sheet>
      </I18nextProvider>
    </SafeAreaProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('a sheet dismisses the keyboard of the screen behind it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a sheet scrolls to its input when the keyboard opens', async () => {
  await openSheet();

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {screenX: 0, screenY: 367, width: 375, height: 300},
    }),
  );

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
});
