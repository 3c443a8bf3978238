import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, ScrollView, View} from 'react-native';

import {settleApp} from '../../support/render-app';
import {openRecordForm} from './form-helpers';

jest.useFakeTimers();

const FIELD_OFFSET = 720;

test('the form scrolls to Notes when the keyboard opens over it', async () => {
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_ancestor, onSuccess) =>
      onSuccess(0, FIELD_OFFSET, 343, 112),
    );
  await openRecordForm('eggcase');
  fireEvent(screen.getByLabelText('Notes'), 'focus');

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {screenX: 0, screenY: 367, width: 375, height: 300},
    }),
  );
  await settleApp();

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: FIELD_OFFSET,
    animated: true,
  });
});
