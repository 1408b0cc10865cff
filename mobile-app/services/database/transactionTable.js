import { foldText, getSignedAmountMinor } from '@kinpurse/domain';

const SCALAR_FIELDS = [
  'id',
  'accountId',
  'type',
  'amountMinor',
  'currency',
  'date',
  'categoryId',
  'note',
  'transferId',
  'toAccountId',
  'fromAccountId',
  'source',
  'scheduleId',
  'checkoutId',
  'importId',
  'ownerUserId',
  'createdBy',
  'createdAt',
  'updatedAt',
  'syncedAt',
];
const JSON_FIELDS = ['splits', 'tagIds'];
const BOOLEAN_FIELDS = ['isRefund', 'isOpeningBalance', 'deleted', 'isPending'];
const FIELDS = [...SCALAR_FIELDS, ...JSON_FIELDS, ...BOOLEAN_FIELDS];
const COLUMNS = [...FIELDS, 'searchText', 'signedAmountMinor'];

const MATCHES_KEYS = '(id, accountId) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';

const serializeKeys = (rows) => JSON.stringify(rows.map(({ id, accountId }) => [id, accountId]));

function getJsonExpression(field) {
  if (JSON_FIELDS.includes(field)) return `json(${field})`;
  return BOOLEAN_FIELDS.includes(field) ? `json(iif(${field}, 'true', 'false'))` : field;
}

/** Wraps `selectSql` so that it yields one JSON array of objects with `fields`. */
export function buildJsonSelect(selectSql, fields = FIELDS) {
  const pairs = fields.map((field) => `'${field}', ${getJsonExpression(field)}`);
  return `SELECT json_group_array(json_object(${pairs.join(', ')})) FROM (${selectSql})`;
}

/** Reads the stored versions, tombstones included, that have the id and account of one of `rows`. */
export function selectTransactionVersions(database, rows) {
  return database.selectJson(
    buildJsonSelect(`SELECT * FROM transactionVersions WHERE ${MATCHES_KEYS}`),
    [serializeKeys(rows)],
  );
}

export function deleteTransactionVersions(database, rows) {
  return database.run(`DELETE FROM transactionVersions WHERE ${MATCHES_KEYS}`, [
    serializeKeys(rows),
  ]);
}

export function insertTransactionVersions(database, rows) {
  const values = rows.map((row) => [
    ...FIELDS.map((field) => row[field]),
    foldText(row.note ?? ''),
    row.deleted ? 0 : getSignedAmountMinor(row),
  ]);
  return database.run(
    `INSERT INTO transactionVersions (${COLUMNS.join(', ')})
     SELECT ${COLUMNS.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(values)],
  );
}
