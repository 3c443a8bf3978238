import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';

import {AndroidDatePicker} from '../../../components/device/AndroidDatePicker';
import {IosDatePicker} from '../../../components/device/IosDatePicker';
import {formatTimeZoneName} from '../../../components/device/time-zone-name';

jest.mock('@react-native-community/datetimepicker', () => {
  const {View} = require('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="picker" {...props} />,
    DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
  };
});
jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));
jest.mock('react-i18next', () => ({useTranslation: () => ({t: String})}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const SELECTED_DATE = new Date('2026-03-01T18:15+11:00');
const props = {
  value: new Date('2026-03-02T07:30+11:00'),
  minimumDate: new Date('2021-03-02T12:00+11:00'),
  maximumDate: new Date('2026-03-02T12:00+11:00'),
  utcOffsetMinutes: 660,
  languageTag: 'en-AU',
  isDark: false,
  labels: {title: 'When', confirm: 'Done', cancel: 'Cancel'},
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test.each([
  [0, 'GMT+0000'],
  [570, 'GMT+0930'],
  [-210, 'GMT-0330'],
])(
  'formats an offset of %i minutes as %s',
  (utcOffsetMinutes, expectedName) => {
    expect(formatTimeZoneName(utcOffsetMinutes)).toBe(expectedName);
  },
);

describe('Android', () => {
  const openDialog = DateTimePickerAndroid.open as jest.Mock;
  const getDialog = () => openDialog.mock.lastCall[0];
  const selectValue = (date: Date) =>
    act(() => getDialog().onValueChange({}, date));

  beforeEach(() => {
    render(<AndroidDatePicker {...props} />);
  });

  test('asks for the time on the chosen day, at the offset of the observation', () => {
    selectValue(SELECTED_DATE);
    expect(getDialog()).toMatchObject({
      mode: 'time',
      value: SELECTED_DATE,
      timeZoneName: 'GMT+1100',
    });
  });

  test('confirms once, after both dialogs', () => {
    selectValue(props.value);
    selectValue(SELECTED_DATE);
    expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  test('limits a time after the maximum', () => {
    selectValue(props.value);
    selectValue(new Date('2026-03-02T23:00+11:00'));
    expect(props.onConfirm).toHaveBeenCalledWith(props.maximumDate);
  });

  test('does not reopen the dialog when its parent renders', () => {
    screen.rerender(
      <AndroidDatePicker
        {...props}
        maximumDate={new Date()}
        onCancel={jest.fn()}
      />,
    );
    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('cancels when the user dismisses a dialog', () => {
    getDialog().onDismiss();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog without cancelling when it unmounts', () => {
    screen.unmount();
    getDialog().onDismiss();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(props.onCancel).not.toHaveBeenCalled();
  });
});

describe('iOS', () => {
  const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));
  const emitDismissal = () =>
    act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());

  beforeEach(async () => {
    render(<IosDatePicker {...props} />);
    await finishAnimations();
    fireEvent(screen.getByTestId('picker'), 'valueChange', {}, SELECTED_DATE);
  });

  test('shows the time at the offset of the observation', () => {
    expect(screen.getByTestId('picker')).toHaveProp('timeZoneName', 'GMT+1100');
  });

  test('confirms the selection', async () => {
    fireEvent.press(screen.getByLabelText('Done'));
    await finishAnimations();
    emitDismissal();
    expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  test('reports nothing until the native modal has been dismissed', async () => {
    fireEvent.press(screen.getByLabelText('Done'));
    await finishAnimations();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  test('discards the selection on Cancel', async () => {
    fireEvent.press(screen.getByLabelText('Cancel'));
    await finishAnimations();
    emitDismissal();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
