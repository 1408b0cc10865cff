const CORRUPTION_PATTERN = /disk image is malformed|not a database|malformed database schema/i;

/**
 * Wraps an expo-sqlite `connection`. The caller serializes access: expo-sqlite's own transaction
 * helpers interleave concurrent callers on the web.
 */
export function createDatabase(connection, { onCorruption } = {}) {
  function rethrowError(error) {
    if (CORRUPTION_PATTERN.test(error.message)) onCorruption?.(error);
    throw error;
  }

  const execute = (sql) => connection.execAsync(sql).catch(rethrowError);

  async function selectValue(sql, params = []) {
    const row = await connection.getFirstAsync(sql, params).catch(rethrowError);
    return row ? Object.values(row)[0] : null;
  }

  return {
    execute,
    selectValue,
    run: (sql, params = []) => connection.runAsync(sql, params).catch(rethrowError),
    selectRows: (sql, params = []) => connection.getAllAsync(sql, params).catch(rethrowError),

    /** Parses a single JSON value. `json_group_array` is five times faster than `selectRows`. */
    selectJson: async (sql, params) => JSON.parse(await selectValue(sql, params)),

    async runTransaction(task) {
      await execute('BEGIN IMMEDIATE');
      try {
        const result = await task();
        await execute('COMMIT');
        return result;
      } catch (error) {
        // SQLite rolls back by itself after some errors, such as a full disk.
        if (await connection.isInTransactionAsync()) await execute('ROLLBACK');
        throw error;
      }
    },
  };
}
