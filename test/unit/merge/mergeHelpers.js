import { applyChoices } from '../../../src/merge/applyChoices.js';
import { planMerge } from '../../../src/merge/planMerge.js';
import { flattenRecords } from '../../../src/models/monumentRecord.js';
import { buildCatalog, buildRecord } from '../../support/builders.js';

const yieldIfDue = async () => {};

/** Plans the merge of two lists of `buildRecord` fields. */
export function planRecords(localFields, incomingFields, { localCatalog, incomingCatalog } = {}) {
  return planMerge(
    { catalog: buildCatalog(localCatalog), records: localFields.map(buildRecord) },
    { catalog: buildCatalog(incomingCatalog), records: incomingFields.map(buildRecord) },
    { canFillPhoto: () => false, yieldIfDue },
  );
}

/** Applies `plan`. `choose` is the choice for every difference, or a function of the difference. */
export function applyPlan(plan, choose) {
  const choices = new Map(
    plan.differences.map((difference) => [
      difference.key,
      typeof choose === 'function' ? choose(difference) : choose,
    ]),
  );
  const localRows = flattenRecords(plan.pairs.map((pair) => pair.local));
  const usedIds = Object.fromEntries(
    Object.entries(localRows).map(([name, rows]) => [name, new Set(rows.map((row) => row.id))]),
  );
  return applyChoices(plan, choices, { usedIds, yieldIfDue });
}

/** Merges two versions of monument 1. Returns the changed record, or null when nothing changes. */
export async function mergeVersions(localFields, incomingFields, choice) {
  const { changes } = await applyPlan(await planRecords([localFields], [incomingFields]), choice);
  return changes[0]?.record ?? null;
}

export async function listDifferingFields(localFields, incomingFields) {
  const { differences } = await planRecords([localFields], [incomingFields]);
  return differences.map(({ field }) => field.name);
}
