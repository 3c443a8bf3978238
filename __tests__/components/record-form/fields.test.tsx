import {fireEvent, screen} from '@testing-library/react-native';

import {Field} from '../../../components/generic/Field';
import {createFakeAdapters} from '../../support/fake-adapters';
import {
  pressButton,
  pressControl,
  settleApp,
  typeText,
} from '../../support/render-app';
import {openRecordForm, submitForm} from './form-helpers';

jest.useFakeTimers();

/** A `Field` receives a new props object whenever the component that owns it renders. */
async function listRerenderedFields(action: () => Promise<void>) {
  const listProps = () =>
    screen.UNSAFE_getAllByType(Field).map(field => field.props);
  const previousProps = new Set(listProps());
  await action();
  return listProps()
    .filter(props => !previousProps.has(props))
    .map(props => props.label);
}

describe.each([
  ['Notes', 'Notes'],
  ['How many', 'How many'],
  ['Distance offshore (m)', 'Distance offshore'],
])('typing in %s', (inputLabel, fieldLabel) => {
  test('re-renders no other field', async () => {
    await openRecordForm('basking');
    expect(
      await listRerenderedFields(() => typeText(inputLabel, '12')),
    ).toEqual([fieldLabel]);
  });
});

test('correcting an error re-renders no other field', async () => {
  await openRecordForm('entanglement');
  await typeText('How many', '0');
  await pressButton('Submit');

  expect(await listRerenderedFields(() => typeText('How many', '2'))).toEqual([
    'How many',
  ]);
  expect(screen.queryByText(/^Enter a count/)).toBeNull();
});

test('scientific fields have no preselected answer', async () => {
  const [record] = await submitForm(await openRecordForm('eggcase'));

  expect(record?.details).toEqual({});
  expect(record).toMatchObject({speciesId: null, speciesConfidence: 'unsure'});
});

test('pressing a chosen segment again clears the answer', async () => {
  const app = await openRecordForm('eggcase');
  await pressControl('radio', 'Hatched');
  await pressControl('radio', 'Empty');
  await pressControl('radio', 'Hatched');

  expect((await submitForm(app))[0]?.details).toEqual({contents: 'empty'});
});

test('the stepper continues from a typed count', async () => {
  await openRecordForm('eggcase');
  await typeText('How many', '1,200');
  await pressButton('One more: How many');

  expect(screen.getByLabelText('How many')).toHaveDisplayValue('1201');
});

test.each(['12,5', '12.5'])(
  'a weight of %s is stored as 12.5 after saving and reopening',
  async text => {
    const app = await openRecordForm('angling');
    await typeText('Weight (kg)', text);
    await pressButton('Save draft');
    await pressButton(/Unidentified/);
    await pressButton('Finish draft');

    expect(await submitForm(app)).toMatchObject([{details: {weightKg: 12.5}}]);
  },
);

test.each([
  ['Weight (kg)', '1,2,3', 'Enter a number between 0 and 3,000.'],
  ['Weight (kg)', '1,200', /^That could mean two different numbers/],
  ['Length (cm)', '901', 'Enter a number between 0 and 900.'],
  ['How many', '501', 'Enter a count between 1 and 500.'],
])('%s refuses %s and keeps the text', async (label, text, expectedMessage) => {
  const app = await openRecordForm('angling');
  await typeText(label, text);

  expect(await submitForm(app)).toEqual([]);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('notes over the limit are counted in code points and not truncated', async () => {
  const app = await openRecordForm('sighting');
  await typeText('Notes', '🦈'.repeat(1001));

  expect(await submitForm(app)).toEqual([]);
  expect(screen.getByText('1,001 of 1,000')).toBeOnTheScreen();
  expect(
    screen.getByText('Shorten this to 1,000 characters or fewer.'),
  ).toBeOnTheScreen();
});

test('limits are named in imperial units when the form uses them', async () => {
  const adapters = createFakeAdapters();
  adapters.locale.usesMetricSystem = () => false;
  await openRecordForm('angling', adapters);
  await typeText('Length (in)', '355');
  await pressButton('Submit');

  expect(
    screen.getByText('Enter a number between 0 and 354.'),
  ).toBeOnTheScreen();
});

test('the slider fills the number beside it', async () => {
  await openRecordForm('sighting');
  fireEvent(screen.getByLabelText('Slider: Length'), 'valueChange', 16);
  await settleApp();

  expect(screen.getByLabelText('Length (cm)')).toHaveDisplayValue('100');
});

test('raising the count clears the error of a group larger than it', async () => {
  await openRecordForm('basking');
  await typeText('Largest group', '3');
  await pressButton('Submit');
  expect(screen.getByText(/^The group can’t be larger/)).toBeOnTheScreen();

  await typeText('How many', '3');

  expect(screen.queryByText(/^The group can’t be larger/)).toBeNull();
});

test('a species that is not listed is submitted as unknown with its typed name', async () => {
  const app = await openRecordForm('sighting');
  await pressButton(/^Species: /);
  await pressControl('radio', 'Unknown or not listed');
  await typeText('Name, if you know it', ' Pyjama shark ');

  expect(await submitForm(app)).toMatchObject([
    {speciesId: null, unlistedSpeciesName: 'Pyjama shark'},
  ]);
});
