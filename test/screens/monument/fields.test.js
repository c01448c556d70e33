import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
  advanceTime,
  blurInput,
  getInput,
  launchApp,
  pauseTyping,
  pickOption,
  press,
  setText,
  typeText,
} from '../../support/appDriver.js';
import { buildCatalog, buildRecord, createSeededServices } from '../../support/builders.js';
import {
  launchInMonument,
  openCatalog,
  openMonument,
  queryMonuments,
  SETTLE_DURATION_MS,
} from '../../support/monumentDriver.js';

describe('number', () => {
  test('can be typed past a used prefix', async () => {
    const services = await launchInMonument([{ number: 3 }, { number: 5 }]);
    await typeText('Number', '51', { intervalMs: SETTLE_DURATION_MS });
    expect(queryMonuments(services, 'number')).toEqual([{ number: 5 }, { number: 51 }]);
  });

  test('a duplicate does not leave its free prefix stored', async () => {
    const services = await launchInMonument([{ number: 3 }, { number: 51 }]);
    await typeText('Number', '51', { intervalMs: SETTLE_DURATION_MS });
    expect(queryMonuments(services, 'number')).toEqual([{ number: 3 }, { number: 51 }]);
  });

  test('a duplicate restores a number whose check ended after the blur', async () => {
    const services = await launchInMonument([{ number: 3 }, { number: 5 }]);
    fireEvent.changeText(getInput('Number'), '7');
    await blurInput('Number');
    await typeText('Number', '5', { intervalMs: SETTLE_DURATION_MS });
    expect(queryMonuments(services, 'number')).toEqual([{ number: 5 }, { number: 7 }]);
  });

  test('may repeat one from another catalog', async () => {
    const services = await createSeededServices({
      catalogs: [buildCatalog(), buildCatalog({ id: 'catalog-2', name: 'Riverside' })],
      records: [buildRecord({ number: 3 }), buildRecord({ number: 5, catalogId: 'catalog-2' })],
    });
    await launchApp(services);
    await openCatalog();
    await openMonument(3);
    await setText('Number', '5');
    expect(screen.getByRole('heading', { name: 'Monument 5' })).toBeOnTheScreen();
  });
});

test.each([
  ['Section, row, plot', '007', 'plotRef', '007'],
  ['Height', '12,5', 'heightCm', 12.5],
  ['Width', ' 12.5 cm', 'widthCm', 12.5],
  ['Thickness', '8', 'thicknessCm', 8],
  ['Shape', 'open book', 'shape', 'open book'],
  ['Decoration', 'two lions', 'decoration', 'two lions'],
  ['Condition notes', 'top split', 'conditionNotes', 'top split'],
  ['Remarks', 'under ivy', 'remarks', 'under ivy'],
  ['Recorded by', 'Marta', 'recordedBy', 'Marta'],
])('%s stores "%s"', async (label, text, column, expectedValue) => {
  const services = await launchInMonument();
  await typeText(label, text);
  await blurInput(label);
  expect(queryMonuments(services, column)).toEqual([{ [column]: expectedValue }]);
});

test('a height over the limit is refused and the stored one stays', async () => {
  const services = await launchInMonument([{ heightCm: 90 }]);
  await typeText('Height', '1001', { intervalMs: SETTLE_DURATION_MS });
  await pauseTyping();
  expect(screen.getByText('Must be 1000 cm or less')).toBeOnTheScreen();
  expect(queryMonuments(services, 'heightCm')).toEqual([{ heightCm: 90 }]);
});

test('a material from the pick list fills the field', async () => {
  await launchInMonument();
  await pickOption('Choose material', 'limestone');
  expect(getInput('Material')).toHaveDisplayValue('limestone');
});

if (Platform.OS === 'ios') {
  test('turning the wheel away and back keeps a typed material', async () => {
    await launchInMonument([{ material: 'black gabbro' }]);
    await press('Choose material');
    for (const index of ['1', '0']) {
      fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', index);
    }
    await press('Done');
    expect(getInput('Material')).toHaveDisplayValue('black gabbro');
  });
} else {
  test('TalkBack reaches a pick list and reads its value', async () => {
    await launchInMonument([{ condition: 'damaged' }]);
    expect(screen.getByLabelText('Condition, Damaged')).toBeVisible();
  });
}

test.each([
  [null, 'Damaged', 'damaged'],
  ['good', 'Not assessed', null],
])('condition %s becomes "%s"', async (condition, optionLabel, expectedCondition) => {
  const services = await launchInMonument([{ condition }]);
  await pickOption('Condition', optionLabel);
  await advanceTime(SETTLE_DURATION_MS);
  expect(queryMonuments(services, 'condition')).toEqual([{ condition: expectedCondition }]);
});

test('the bottom bar gives way to the keyboard', async () => {
  await launchInMonument();
  const showEvent = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  act(() => DeviceEventEmitter.emit(showEvent, { endCoordinates: { screenY: 500, height: 300 } }));
  await advanceTime();
  expect(screen.queryByRole('button', { name: 'Add next' })).toBeNull();
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
});
