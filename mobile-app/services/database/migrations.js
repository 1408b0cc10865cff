// Each element upgrades the schema by one `user_version`. A released element never changes.
const MIGRATIONS = [
  `
  CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE pullStates (path TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE outbox (sequence INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, value TEXT NOT NULL);

  CREATE TABLE documents (
    collectionName TEXT, id TEXT, value TEXT NOT NULL, PRIMARY KEY (collectionName, id)
  ) WITHOUT ROWID;

  -- Clustered in list order, so a month or a page of the list is one contiguous read.
  CREATE TABLE transactionVersions (
    date TEXT, createdAt INTEGER, id TEXT, accountId TEXT,
    deleted INTEGER NOT NULL, searchText TEXT, type TEXT, amountMinor INTEGER, currency TEXT,
    categoryId TEXT, splits TEXT, tagIds TEXT, isRefund INTEGER, createdBy TEXT,
    signedAmountMinor INTEGER NOT NULL, isOpeningBalance INTEGER,
    transferId TEXT, toAccountId TEXT, fromAccountId TEXT,
    note TEXT, source TEXT, scheduleId TEXT, checkoutId TEXT, importId TEXT,
    ownerUserId TEXT, updatedAt INTEGER, syncedAt INTEGER, isPending INTEGER,
    PRIMARY KEY (date, createdAt, id, accountId)
  ) WITHOUT ROWID;
  CREATE UNIQUE INDEX transactionsById ON transactionVersions (id, accountId);
  CREATE INDEX checkoutTransactions ON transactionVersions (date, createdAt, id, accountId, checkoutId)
    WHERE checkoutId IS NOT NULL;
  CREATE VIEW transactions AS SELECT * FROM transactionVersions WHERE NOT deleted;

  CREATE TABLE accountTotals (accountId TEXT PRIMARY KEY, totalMinor INTEGER NOT NULL) WITHOUT ROWID;

  CREATE TABLE monthTotals (month TEXT PRIMARY KEY, ratesKey TEXT NOT NULL, value TEXT NOT NULL);

  CREATE TRIGGER transactionInserted AFTER INSERT ON transactionVersions BEGIN
    INSERT INTO accountTotals VALUES (new.accountId, new.signedAmountMinor)
      ON CONFLICT (accountId) DO UPDATE SET totalMinor = totalMinor + excluded.totalMinor;
  END;
  CREATE TRIGGER transactionDeleted AFTER DELETE ON transactionVersions BEGIN
    UPDATE accountTotals SET totalMinor = totalMinor - old.signedAmountMinor
      WHERE accountId = old.accountId;
  END;
  `,
];

// `secure_delete` overwrites purged rows, so that no private note stays in a free page.
const CONNECTION_SETTINGS = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA cache_size = -24000;
  PRAGMA temp_store = MEMORY;
  PRAGMA secure_delete = ON;
`;

/** Configures the connection behind `database` and applies the migrations that it lacks. */
export async function migrateDatabase(database) {
  await database.execute(CONNECTION_SETTINGS);
  const storedVersion = await database.selectValue('PRAGMA user_version');
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await database.runTransaction(() =>
      database.execute(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}
