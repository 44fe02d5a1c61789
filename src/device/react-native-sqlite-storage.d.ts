// The part of the callback API that the app uses. The package ships no types.
declare module 'react-native-sqlite-storage' {
  type SqlParameters = readonly (string | number | null)[];

  /** A failed statement reports a plain object, not an `Error`. */
  export interface SqliteFailure {
    message: string;
  }

  export interface Transaction {
    executeSql(
      sql: string,
      parameters: SqlParameters,
      onSuccess: () => void,
      onFailure: (failure: SqliteFailure) => void,
    ): void;
  }

  export interface Connection {
    executeSql<Row>(
      sql: string,
      parameters: SqlParameters,
      onSuccess: (result: { rows: { raw(): Row[] } }) => void,
      onFailure: (failure: SqliteFailure) => void,
    ): void;
    transaction(
      addStatements: (transaction: Transaction) => void,
      onFailure: (failure: SqliteFailure) => void,
      onCommit: () => void,
    ): void;
  }

  const SQLite: {
    openDatabase(
      options: { name: string; location: 'default' | 'Documents' | 'Library' },
      onSuccess: (connection: Connection) => void,
      onFailure: (error: Error) => void,
    ): void;
  };
  export default SQLite;
}
