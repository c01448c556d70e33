import { REFUSAL_MESSAGES } from '../../backup/refusalMessages.js';
import { formatInteger } from '../../models/formatQuantities.js';
import { MAX_MONUMENTS_PER_CATALOG } from '../../models/limits.js';

export const IMPORT_MESSAGES = {
  ...REFUSAL_MESSAGES,
  NO_CATALOGS: 'This file has no catalogs in it. Choose another one.',
  CATALOG_LIMIT: `Together these would be more than the ${formatInteger(MAX_MONUMENTS_PER_CATALOG)} monuments that a catalog holds. Import into a new catalog instead.`,
  PLAN_OUTDATED:
    'Your records changed after the comparison, so nothing was imported. Check the new comparison.',
};
