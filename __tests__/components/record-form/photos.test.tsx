import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {LIMITS} from '../../../models/catalog';
import {recordForm} from '../../../translation/resources/en/record-form';
import {pressButton, settleApp} from '../../support/render-app';
import {openRecordForm, submitForm} from './form-helpers';

jest.useFakeTimers();

test('no more photos are offered at the limit', async () => {
  await openRecordForm('sighting');
  for (let index = 0; index < LIMITS.maxPhotoCount; index += 1) {
    await pressButton('Camera');
  }

  expect(screen.getByText('5 of 5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Camera|Library/})).toBeNull();
});

test('a removed photo is not uploaded', async () => {
  const app = await openRecordForm('sighting');
  await pressButton('Camera');
  await pressButton('Camera');
  await pressButton('Remove photo 1');
  await pressButton('Remove');
  await submitForm(app);

  expect(app.serverLogbook.photoIds.size).toBe(1);
});

test('Submit is disabled while a photo is being imported', async () => {
  const app = await openRecordForm('sighting');
  app.adapters.photoResizer.resizePhoto = () => new Promise(() => {});
  await pressButton('Camera');

  expect(screen.getByRole('button', {name: 'Submit'})).toBeDisabled();
});

test('a denied camera offers the system settings', async () => {
  const app = await openRecordForm('sighting');
  app.adapters.photoPicker.takePhoto = async () => ({
    status: 'permission_denied',
  });
  await pressButton('Camera');

  expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
});

test('a denied camera is announced to screen readers', async () => {
  const app = await openRecordForm('sighting');
  app.adapters.photoPicker.takePhoto = async () => ({
    status: 'permission_denied',
  });
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await pressButton('Camera');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    recordForm.photos.permission_denied,
  );
});

test('an unreadable photo is reported', async () => {
  const app = await openRecordForm('sighting');
  app.adapters.photoResizer.resizePhoto = () =>
    Promise.reject(new Error('Cannot decode the image'));
  await pressButton('Library');

  expect(screen.getByText(/^1 photo couldn’t be added/)).toBeOnTheScreen();
});

test('a draft can still be saved when the camera never answers', async () => {
  const app = await openRecordForm('sighting');
  app.adapters.photoPicker.takePhoto = () => new Promise(() => {});
  await pressButton('Camera');
  await pressButton('Back');
  fireEvent.press(
    screen.getByRole('button', {name: 'Save draft', disabled: false}),
  );
  await settleApp();

  expect(screen.getByText('Draft saved in your logbook.')).toBeOnTheScreen();
});
