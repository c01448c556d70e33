import { locatePhotos } from '../backup/datasets.js';
import { commitWithUndo } from '../backup/keptStates.js';
import { estimateCommitSize } from '../backup/restoreSource.js';
import { saveCatalog } from '../database/catalogRepository.js';
import { deletePhotoRows, listColumns, releaseNumbers } from '../database/importRepository.js';
import { upsertRecords } from '../database/monumentRepository.js';
import { getDataVersion } from '../database/settingsRepository.js';
import { AppError } from '../models/AppError.js';
import { CHILD_COLLECTIONS } from '../models/monumentRecord.js';
import { createYielder } from '../storage/createYielder.js';
import { applyChoices } from './applyChoices.js';
import { addIncomingPhotos } from './addIncomingPhotos.js';

// The plan's records, choices and limit check hold only for the data that it was made from.
async function assertPlanIsCurrent(connection, plan) {
  const dataVersion = await getDataVersion(connection);
  if (dataVersion !== plan.dataVersion) {
    throw new AppError('PLAN_OUTDATED', `dataVersion is ${dataVersion}, not ${plan.dataVersion}`);
  }
}

async function readColumnSet(database, tableName, column, yieldIfDue) {
  const rows = await listColumns(database, tableName, column, yieldIfDue);
  return new Set(rows.map((row) => row[column]));
}

function createReport(catalog, changes, { renumberings, photoFiles }) {
  const effectiveChanges = changes.filter((change) => change.isEffective);
  const newCount = effectiveChanges.filter((change) => change.storedRecord === null).length;
  const dataset = { catalogs: [catalog], records: changes.map((change) => change.record) };
  return {
    catalog,
    newCount,
    updatedCount: effectiveChanges.length - newCount,
    photoCount: photoFiles.addedCount + photoFiles.reusedCount,
    missingPhotoCount: photoFiles.missingPhotos.length,
    damagedPhotos: locatePhotos(dataset, photoFiles.damagedPhotos),
    renumberings,
  };
}

/**
 * The first half of an import: applies `choices` to the `plan` of `previewImport`, checks the space
 * and adds the photo files, which no row refers to yet. Returns `{ catalog, changes, report }`.
 * When `report.hasChanges` is false, nothing was written and nothing is left to commit.
 */
export async function prepareImport(services, plan, choices, taskOptions = {}) {
  const { database } = services;
  const yieldIfDue = createYielder(taskOptions.signal);
  await database.read((connection) => assertPlanIsCurrent(connection, plan));
  const usedIds = {};
  for (const tableName of ['monuments', ...CHILD_COLLECTIONS]) {
    usedIds[tableName] = await readColumnSet(database, tableName, 'id', yieldIfDue);
  }
  const rowFileNames = await readColumnSet(database, 'photos', 'fileName', yieldIfDue);

  const { catalog, renumberings, ...merge } = await applyChoices(plan, choices, {
    usedIds,
    yieldIfDue,
  });
  const { changes, photoFiles } = await addIncomingPhotos(services, plan.source, merge.changes, {
    ...taskOptions,
    rowFileNames,
    extraBytes: await estimateCommitSize(services, merge.changes.length),
  });
  const effectiveChanges = changes.filter((change) => change.isEffective);
  const hasChanges =
    plan.isNewCatalog || catalog !== plan.localCatalog || effectiveChanges.length > 0;
  const report = { ...createReport(catalog, changes, { renumberings, photoFiles }), hasChanges };
  return { catalog, changes: effectiveChanges, report };
}

/** The second half: writes the rows and keeps the old state for undo, in one transaction. */
export function commitImport(services, plan, { catalog, changes }, { signal, onProgress } = {}) {
  const yieldIfDue = createYielder(signal);
  const records = changes.map((change) => change.record);
  const movedIds = changes
    .filter(
      ({ record, storedRecord }) =>
        storedRecord && storedRecord.monument.number !== record.monument.number,
    )
    .map(({ record }) => record.monument.id);

  function afterPage(writtenCount) {
    onProgress?.(writtenCount / records.length);
    return yieldIfDue();
  }

  return commitWithUndo(services, { replacedBy: 'import', signal }, async (connection) => {
    const updatedAt = new Date(services.clock.now()).toISOString();
    await assertPlanIsCurrent(connection, plan);
    await saveCatalog(connection, { ...catalog, updatedAt });
    await releaseNumbers(connection, movedIds);
    // A backup hashes every file that is newer than its row, so a filled photo gets a new row.
    await deletePhotoRows(
      connection,
      changes.flatMap((change) => change.filledPhotoIds),
    );
    await upsertRecords(connection, records, { afterPage });
  });
}
