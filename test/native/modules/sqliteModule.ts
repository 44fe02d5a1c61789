import { NativeModules } from 'react-native';
import initSqlJs from 'sql.js';

/** Android picks the binding from the first word, and binds text for all but three of them. */
function bindLikeAndroid(sql, parameters) {
  const isWrite = /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql);
  return isWrite ? parameters : parameters.map(value => String(value ?? ''));
}

function runStatement(connection, { sql, params }) {
  const rows = [];
  try {
    connection.each(sql, bindLikeAndroid(sql, params), row => rows.push(row));
  } catch (error) {
    return { type: 'error', result: { message: error.message } };
  }
  return { type: 'success', result: rows.length > 0 ? { rows } : {} };
}

/**
 * Installs the native module of react-native-sqlite-storage, as SQLitePlugin.java behaves, over an
 * empty database. Like the original, it runs the rest of a batch after a statement has failed.
 */
export async function installSqliteModule() {
  const { Database } = await initSqlJs();
  const connection = new Database();
  NativeModules.SQLite = {
    open: jest.fn((_options, onSuccess) => setImmediate(onSuccess)),
    backgroundExecuteSqlBatch({ executes }, onSuccess) {
      const results = executes.map(statement => runStatement(connection, statement));
      setImmediate(() => onSuccess(results));
    },
  };
  return NativeModules.SQLite;
}
