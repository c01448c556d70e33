import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pickOption, press } from '../../support/appDriver.js';
import { buildCatalog, buildRecord, createSeededServices } from '../../support/builders.js';
import { createFile, launchInExport, readSharedWorkbook } from '../../support/exportDriver.js';
import { isTouchCaptured } from '../../support/isTouchCaptured.js';
import { openCatalog } from '../../support/monumentDriver.js';

const COUPLE_AND_UNNAMED = [{ number: 1, persons: [{}, {}] }, { number: 2 }];

const getButton = (name) => screen.getByRole('button', { name });

describe('choices', () => {
  test('a row per person exports the number of rows that the choice shows', async () => {
    const services = await launchInExport(COUPLE_AND_UNNAMED);
    await press('Person · 3', 'radio');
    await createFile();
    expect(readSharedWorkbook(services).rows).toHaveLength(3);
  });

  test('photo file names can be left out', async () => {
    const services = await launchInExport([{ photos: [{}] }]);
    await press('Include photo file names', 'switch');
    await createFile();
    expect(readSharedWorkbook(services).headers).not.toContain('Photos');
  });

  test('another catalog can be chosen', async () => {
    const services = await createSeededServices({
      catalogs: [buildCatalog(), buildCatalog({ id: 'catalog-2', name: 'Riverside' })],
      records: [buildRecord({ number: 1 }), buildRecord({ number: 9, catalogId: 'catalog-2' })],
    });
    await launchApp(services);
    await openCatalog();
    await press('Export to Excel');
    await pickOption('Catalog', 'Riverside');
    await createFile();
    expect(readSharedWorkbook(services).rows).toMatchObject([{ Catalog: 'Riverside', No: 9 }]);
  });

  test('the export with photos shows their size beforehand', async () => {
    await launchInExport([{ photos: [{ sizeBytes: 3e6 }, { sizeBytes: 2e6 }] }]);
    expect(screen.getByText('Photos named by number · 5.0 MB')).toBeOnTheScreen();
  });

  test('the row choice is disabled for a format without rows', async () => {
    await launchInExport(COUPLE_AND_UNNAMED);
    await press(/^EpiDoc/, 'radio');
    expect(screen.getByRole('radio', { name: 'Person · 3' })).toBeDisabled();
  });
});

describe('creating the file', () => {
  test('opens the share sheet once after a double tap', async () => {
    const services = await launchInExport([{}]);
    const button = getButton('Create file');
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(100);
    expect(services.sharing.getShares()).toEqual([
      {
        path: 'exports/Old Hill 2027-05-20.xlsx',
        mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      },
    ]);
  });

  test('is not cancelled by the second tap of a double tap', async () => {
    await launchInExport([{}]);
    await advanceTime(1000);
    fireEvent.press(getButton('Create file'));
    expect(isTouchCaptured('Cancel')).toBe(true);
    await advanceTime(100);
  });

  test('shows the row count and the size', async () => {
    await launchInExport(COUPLE_AND_UNNAMED);
    await createFile();
    expect(screen.getByText(/^2 rows · \d+ KB$/)).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const services = await launchInExport([{}]);
    fireEvent.press(getButton('Create file'));
    await press('Cancel');
    expect([services.sharing.getShares(), services.files.list('exports')]).toEqual([[], []]);
  });

  test('locks the choices, so that no sheet is in the way of the share sheet', async () => {
    await launchInExport([{}]);
    fireEvent.press(getButton('Create file'));
    expect(screen.queryByLabelText(/^Catalog/)).toBeNull();
    await advanceTime(100);
  });

  test('explains a full disk', async () => {
    const services = await launchInExport([{}]);
    services.files.fillDisk();
    await createFile();
    expect(screen.getByText(/^Not enough space to create the file/)).toBeOnTheScreen();
  });

  test('names the space that the photos need', async () => {
    const services = await launchInExport([{ photos: [{}] }]);
    services.files.addFile('photos/monument-1_1.jpg', new Uint8Array(3e6));
    services.files.setAvailableSpace(106e6);
    await press(/^Excel with photos/, 'radio');
    await createFile();
    expect(screen.getByText(/the file needs 3.0 MB and 1.1 MB is free/)).toBeOnTheScreen();
  });
});

describe('the finished file', () => {
  test('can be shared again', async () => {
    const services = await launchInExport([{}]);
    await createFile();
    await press('Share');
    expect(services.sharing.getShares()).toHaveLength(2);
  });

  test('can be saved to a folder after sharing failed', async () => {
    const services = await launchInExport([{}]);
    services.sharing.failNextShare();
    await createFile();
    expect(screen.getByText(/^The file could not be shared/)).toBeOnTheScreen();
    await press('Save to folder');
    expect(services.files.getSavedFiles()).toMatchObject([
      { fileName: 'Old Hill 2027-05-20.xlsx' },
    ]);
  });

  test('names the folder that it was saved to', async () => {
    await launchInExport([{}]);
    await createFile();
    await press('Save to folder');
    expect(screen.getByText('Saved to “Downloads”')).toBeOnTheScreen();
  });

  test('is not called saved when the folder picker is cancelled', async () => {
    const services = await launchInExport([{}]);
    await createFile();
    services.files.setNextDirectory(null);
    await press('Save to folder');
    expect(screen.queryByText(/^Saved to/)).toBeNull();
  });

  test('asks before leaving while it is being saved', async () => {
    const services = await launchInExport([{}]);
    await createFile();
    jest.spyOn(services.files, 'pickDirectory').mockReturnValue(new Promise(() => {}));
    await press('Save to folder');
    await press('Back');
    expect(screen.getByText('Stop saving?')).toBeOnTheScreen();
  });

  test('explains a folder that refuses it', async () => {
    const services = await launchInExport([{}]);
    await createFile();
    services.files.failWrites();
    await press('Save to folder');
    expect(screen.getByText(/^The file could not be saved there/)).toBeOnTheScreen();
  });
});

describe('notices', () => {
  test('an empty catalog is announced as headings only', async () => {
    await launchInExport([]);
    expect(screen.getByText(/The spreadsheet will have only the headings/)).toBeOnTheScreen();
  });

  test('map points need a location', async () => {
    await launchInExport([{}]);
    await press(/^Map points/, 'radio');
    expect(getButton('Create file')).toBeDisabled();
  });

  test('map points say how many monuments had no location', async () => {
    await launchInExport([{ number: 1, lat: 50, lon: 25 }, { number: 2 }, { number: 3 }]);
    await press(/^Map points/, 'radio');
    await createFile();
    expect(screen.getByText('2 monuments have no location')).toBeOnTheScreen();
  });

  test('a missing photo is named', async () => {
    const services = await launchInExport([{ number: 42, photos: [{}] }]);
    services.files.remove('photos/monument-42_1.jpg');
    await press(/^Excel with photos/, 'radio');
    await createFile();
    expect(screen.getByText(/marked in the spreadsheet: 0042_1.jpg/)).toBeOnTheScreen();
  });

  test('EpiDoc names the monuments with an unpaired bracket', async () => {
    await launchInExport([{ number: 5, epitaphBlocks: [{ lines: ['[a'] }] }]);
    await press(/^EpiDoc/, 'radio');
    await createFile();
    expect(screen.getByText(/^Kept as plain text in No. 5\./)).toBeOnTheScreen();
  });
});
