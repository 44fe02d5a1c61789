/** Delays the result of each statement that has `parameter` among its parameters. */
export function delayReads(database, parameter: string, delayMs: number) {
  const { execute } = database;
  return jest.spyOn(database, 'execute').mockImplementation(async statement => {
    const rows = await execute(statement);
    if (statement.parameters?.includes(parameter)) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    return rows;
  });
}
