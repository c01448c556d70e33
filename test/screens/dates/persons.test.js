import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  blurInput,
  getInput,
  pauseTyping,
  press,
  setText,
  typeText,
} from '../../support/appDriver.js';
import { openMonument, readSavedPersons } from './personDriver.js';

test('saves every field of an added person', async () => {
  const services = await openMonument({ persons: [] });

  await press('Add person');
  await setText('Given name', 'Moshe');
  await setText('Surname', 'Levin');
  await setText('Father’s name', 'Yitzhak');
  await setText('Hebrew name', 'משה');
  await press('Male', 'radio');
  await setText('Birth date', '3.1821');
  await setText('Death date', '20 мая 1892');
  await setText('Birth date as written', 'März 1821');
  await setText('Death date as written', 'כ״ג אייר תרנ״ב');
  await setText('Notes', 'A teacher');

  expect(await readSavedPersons(services)).toMatchObject([
    {
      givenName: 'Moshe',
      surname: 'Levin',
      fatherName: 'Yitzhak',
      hebrewName: 'משה',
      sex: 'm',
      birthDate: '1821-03',
      deathDate: '1892-05-20',
      birthDateOriginal: 'März 1821',
      deathDateOriginal: 'כ״ג אייר תרנ״ב',
      isDeathDateComputed: 0,
      notes: 'A teacher',
    },
  ]);
});

test('a double tap adds one person', async () => {
  const services = await openMonument({ persons: [] });
  const button = screen.getByRole('button', { name: 'Add person' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await readSavedPersons(services)).toHaveLength(1);
});

describe('with two persons', () => {
  const persons = [{ givenName: 'Moshe' }, { givenName: 'Sara' }];

  async function readSavedNames(services) {
    return (await readSavedPersons(services)).map((person) => person.givenName);
  }

  test('moves a person up', async () => {
    const services = await openMonument({ persons });

    await press('Options for person 2');
    await press('Move up');

    expect(await readSavedNames(services)).toEqual(['Sara', 'Moshe']);
  });

  test('deletes a person after confirmation', async () => {
    const services = await openMonument({ persons });

    await press('Options for person 1');
    await press('Delete person');
    expect(screen.getByText('Delete Moshe?')).toBeOnTheScreen();
    await press('Delete person');

    expect(await readSavedNames(services)).toEqual(['Sara']);
  });

  test('keeps a person when the confirmation is cancelled', async () => {
    const services = await openMonument({ persons });

    await press('Options for person 1');
    await press('Delete person');
    await press('Cancel');

    expect(await readSavedNames(services)).toEqual(['Moshe', 'Sara']);
  });

  test('typing in one field re-renders no other field', async () => {
    await openMonument({ persons });
    const labels = ['Surname', 'Death date', 'Given name, person 2', 'Remarks'];
    const propsBefore = labels.map((label) => getInput(label).props);

    await typeText('Given name', 'Moses');

    const renderedLabels = labels.filter(
      (label, index) => getInput(label).props !== propsBefore[index],
    );
    expect(renderedLabels).toEqual([]);
  });
});

describe('a date typed one character at a time', () => {
  test.each([
    ['31.02.1887', 'February 1887 has only 28 days'],
    ['03/04/1887', 'This could be 3 April or 4 March. Write the month’s name.'],
    ['1887-02-31', 'February 1887 has only 28 days'],
  ])('%s shows its cause and keeps the stored date', async (text, expectedMessage) => {
    const services = await openMonument({ persons: [{ deathDate: '1890' }] });

    await typeText('Death date', text, { intervalMs: 200 });
    await pauseTyping();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readSavedPersons(services)).toMatchObject([{ deathDate: '1890' }]);
  });

  test('is shown in ISO form after leaving the field', async () => {
    await openMonument();

    await typeText('Death date', '14 March 1887');
    await blurInput('Death date');

    expect(getInput('Death date')).toHaveDisplayValue('1887-03-14');
  });
});

test('a death before the birth is saved with a warning', async () => {
  const services = await openMonument({ persons: [{ birthDate: '1892-05-20' }] });

  await setText('Death date', '19.05.1892');

  expect(screen.getByText('Death is before birth')).toBeOnTheScreen();
  expect(await readSavedPersons(services)).toMatchObject([{ deathDate: '1892-05-19' }]);
});

test('overlapping partial dates get no warning', async () => {
  await openMonument({ persons: [{ birthDate: '1892-05-20', deathDate: '1892' }] });

  expect(screen.queryByText('Death is before birth')).toBeNull();
});

test('a date field shows how the typed text was read', async () => {
  await openMonument();

  await typeText('Death date', '14 listopada 1887');

  expect(screen.getByText('Read as 14 November 1887')).toBeOnTheScreen();
});

test('text that cannot be read is not described as the stored date', async () => {
  await openMonument({ persons: [{ birthDate: '1893' }] });

  await setText('Birth date', '03/04/1821');

  expect(screen.queryByText(/^Read as/)).toBeNull();
});
