import { createCatalogFile } from '../merge/createCatalogFile.js';
import { commitImport, prepareImport } from '../merge/executeImport.js';
import { previewImport } from '../merge/previewImport.js';
import { scaleProgress } from '../storage/scaleProgress.js';
import { overwriteRecords, requireSavedEdits } from './autosaveThunks.js';

export const sendCatalog = (options, taskOptions) => async (dispatch, getState, services) => {
  await dispatch(requireSavedEdits());
  return createCatalogFile(services, options, taskOptions);
};

export const planImport =
  (source, selection, taskOptions) => async (dispatch, getState, services) => {
    await dispatch(requireSavedEdits());
    return previewImport(services, source, selection, taskOptions);
  };

/** Carries out the `plan` of `planImport` with the user's `choices`, and returns the report. */
export const importCatalog =
  (plan, choices, taskOptions) => async (dispatch, getState, services) => {
    await dispatch(requireSavedEdits());
    const photoShare = plan.source.photoEntries.size > 0 ? 0.8 : 0.3;
    const photoOptions = scaleProgress(taskOptions, 0, photoShare);
    const prepared = await prepareImport(services, plan, choices, photoOptions);
    if (prepared.report.hasChanges) {
      await dispatch(
        overwriteRecords(
          () => commitImport(services, plan, prepared, scaleProgress(taskOptions, photoShare, 1)),
          {
            isAffected: (monument) => monument.catalogId === prepared.catalog.id,
            changeCount: 1 + prepared.report.newCount + prepared.report.updatedCount,
          },
        ),
      );
    }
    return prepared.report;
  };
