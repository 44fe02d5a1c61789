import { isWriteStatement } from '../../dev/services/sqlJsDatabase';

/** Makes each write take `durationMs`. As on a phone, later statements wait behind it. */
export function slowDownWrites(database, durationMs: number) {
  const { execute, executeAtomically } = database;
  let lastResult = Promise.resolve();

  function enqueueStatement(isWrite: boolean, runStatement) {
    const result = lastResult.then(async () => {
      if (isWrite) {
        await new Promise(resolve => setTimeout(resolve, durationMs));
      }
      return runStatement();
    });
    lastResult = Promise.allSettled([result]);
    return result;
  }

  database.execute = statement =>
    enqueueStatement(isWriteStatement(statement), () => execute(statement));
  database.executeAtomically = statements =>
    enqueueStatement(true, () => executeAtomically(statements));
}
