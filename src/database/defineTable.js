import { normalizeText } from '../models/normalizeText.js';

// SQLite binds at most 32,766 parameters, which allows a table 163 columns.
const ROWS_PER_STATEMENT = 200;

export function createPlaceholders(count) {
  return new Array(count).fill('?').join(',');
}

function encodeValue(value) {
  if (typeof value === 'string') return value && normalizeText(value);
  if (typeof value === 'boolean') return Number(value);
  if (Array.isArray(value)) return JSON.stringify(value.map(normalizeText));
  return value;
}

/**
 * Maps entities to the rows of table `name`, whose columns are the keys of `defaults`. All text is
 * normalized here, on its way into SQLite.
 */
export function defineTable(name, defaults) {
  const columns = Object.keys(defaults);
  const booleanColumns = columns.filter((column) => typeof defaults[column] === 'boolean');
  const arrayColumns = columns.filter((column) => Array.isArray(defaults[column]));
  const columnList = columns.map((column) => `"${column}"`).join(',');
  const rowPlaceholder = `(${createPlaceholders(columns.length)})`;
  // INSERT OR REPLACE would delete the row first and cascade to its children.
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `"${column}"=excluded."${column}"`)
    .join(',');

  function decodeRow(row) {
    for (const column of booleanColumns) row[column] = row[column] === 1;
    for (const column of arrayColumns) row[column] = JSON.parse(row[column]);
    return row;
  }

  return {
    /** `clause` is constant SQL that follows FROM; values belong in `params`. */
    async select(connection, clause, params = []) {
      const rows = await connection.getAll(`SELECT ${columnList} FROM ${name} ${clause}`, params);
      return rows.map(decodeRow);
    },

    async upsert(connection, entities) {
      for (let start = 0; start < entities.length; start += ROWS_PER_STATEMENT) {
        const batch = entities.slice(start, start + ROWS_PER_STATEMENT);
        const params = [];
        for (const entity of batch) {
          for (const column of columns) params.push(encodeValue(entity[column]));
        }
        const values = batch.map(() => rowPlaceholder).join(',');
        await connection.run(
          `INSERT INTO ${name} (${columnList}) VALUES ${values}
           ON CONFLICT (id) DO UPDATE SET ${assignments}`,
          params,
        );
      }
    },

    async remove(connection, id) {
      await connection.run(`DELETE FROM ${name} WHERE id = ?`, [id]);
    },
  };
}
