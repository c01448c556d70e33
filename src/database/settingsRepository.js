export const SETTINGS_DEFAULTS = {
  defaultPlacement: 'front',
  recordedBy: '',
  prefersHebrewKeypad: true,
  backupVersions: {},
  externalBackupVersion: 0,
  lastAutoSnapshotAt: null,
  lastAutoSnapshotOk: true,
  pendingPhoto: null,
  lastAutoSnapshotDataVersion: 0,
};

const DATA_VERSION_KEY = 'dataVersion';

export async function getSettings(connection) {
  const rows = await connection.getAll('SELECT key, value FROM settings WHERE key <> ?', [
    DATA_VERSION_KEY,
  ]);
  const storedEntries = rows.map(({ key, value }) => [key, JSON.parse(value)]);
  return { ...SETTINGS_DEFAULTS, ...Object.fromEntries(storedEntries) };
}

export async function saveSettings(connection, changes) {
  for (const [key, value] of Object.entries(changes)) {
    await connection.run(
      'INSERT INTO settings VALUES (?, ?) ON CONFLICT (key) DO UPDATE SET value = excluded.value',
      [key, JSON.stringify(value)],
    );
  }
}

/** Returns a counter that grows with every write to backed-up data. It is 0 in a new database. */
export async function getDataVersion(connection) {
  const [row] = await connection.getAll('SELECT value FROM settings WHERE key = ?', [
    DATA_VERSION_KEY,
  ]);
  return row ? Number(row.value) : 0;
}

export async function incrementDataVersion(connection) {
  await connection.run(
    "INSERT INTO settings VALUES (?, '1') ON CONFLICT (key) DO UPDATE SET value = value + 1",
    [DATA_VERSION_KEY],
  );
}
