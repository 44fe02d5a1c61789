import { screen } from '@testing-library/react-native';
import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import { MIGRATIONS } from '../../src/services/database/migrations';
import { createFakeServices } from '../fakes/createFakeServices';
import { createBackupText } from '../support/backup';
import { chooseFile, openBackupScreen, openDeleteAllDialog } from '../support/backupScreen';
import { advanceTime, openTab, pressButton } from '../support/interactions';
import { launchApp, renderApp } from '../support/renderApp';
import { openFilledSaleForm } from '../support/saleForm';
import { seedServices } from '../support/seedServices';
import { CAFE_DATA, listSchemaObjects, readStoredData } from '../support/storedData';
import { failStatement } from './failStatement';

const TOAST_TIMEOUT_MS = 6000;
const STORED_DATA = { sales: [{ categoryName: 'Drinks' }, {}], logoBase64: 'AAAA' };

/**
 * Repeats `attemptWrite` with its first statement failing, then its second, and so on, until the
 * owner sees no error. Returns the state after each reported failure, and the final state.
 */
async function failEachStatement(database, { attemptWrite, errorPattern, readState }) {
  const failedStates = [];
  for (let index = 0; ; index++) {
    const fault = failStatement(database, index);
    await attemptWrite();
    fault.remove();

    if (index >= fault.writeCount || !screen.queryByText(errorPattern)) {
      return { failedStates, finalState: await readState() };
    }
    failedStates.push(await readState());
    await advanceTime(TOAST_TIMEOUT_MS);
  }
}

describe.each([
  {
    name: 'a sale with a new category',
    openScreen: () => openFilledSaleForm({ newCategoryName: 'Lunch' }),
    buttonName: 'Save',
    errorPattern: /^Could not save/,
    expectedCategories: ['Drinks', 'Lunch'],
  },
  {
    name: 'a category deletion',
    async openScreen() {
      await openTab('Settings');
      await pressButton(/^Categories/);
      await pressButton('Delete Drinks');
    },
    buttonName: 'Delete',
    errorPattern: /^Could not delete the category/,
    expectedCategories: [],
  },
  {
    name: 'a restore',
    async openScreen(services) {
      await openBackupScreen();
      await chooseFile(services, await createBackupText(await seedServices(CAFE_DATA)));
    },
    buttonName: 'Replace my data',
    errorPattern: /^Could not restore/,
    expectedCategories: ['Boissons fraîches', 'Gifts'],
  },
  {
    name: '"Delete all data"',
    openScreen: openDeleteAllDialog,
    buttonName: 'Delete everything',
    errorPattern: /^Could not delete your data/,
    expectedCategories: [],
  },
])('$name', ({ openScreen, buttonName, errorPattern, expectedCategories }) => {
  let initialState;
  let outcome;

  beforeEach(async () => {
    const services = await renderApp(STORED_DATA);
    await openScreen(services);
    initialState = await readStoredData(services);
    outcome = await failEachStatement(services.database, {
      attemptWrite: () => pressButton(buttonName),
      errorPattern,
      readState: () => readStoredData(services),
    });
  });

  test('changes nothing, whichever statement fails', () => {
    expect(uniqWith(outcome.failedStates, isEqual)).toEqual([initialState]);
  });

  test('shows an error on each attempt until one is stored', () => {
    expect(outcome.finalState.categories.map(({ name }) => name)).toEqual(expectedCategories);
  });
});

test('staging a backup reports the failure of each statement, with no table left', async () => {
  const backupText = await createBackupText(await seedServices(CAFE_DATA));
  const services = await renderApp(STORED_DATA);
  await openBackupScreen();
  const schema = await listSchemaObjects(services.database);

  const { failedStates } = await failEachStatement(services.database, {
    attemptWrite: () => chooseFile(services, backupText),
    errorPattern: 'Could not open this file',
    readState: () => listSchemaObjects(services.database),
  });

  expect(failedStates).toEqual([schema, schema, schema]);
});

test('the first migration reports the failure of each statement, with no table left', async () => {
  const services = createFakeServices();
  services.database.faults.isNextWriteFailing = true;
  await launchApp(services);

  const { failedStates } = await failEachStatement(services.database, {
    attemptWrite: () => pressButton('Retry'),
    errorPattern: 'Could not open your sales',
    readState: () => listSchemaObjects(services.database),
  });

  const statementCount = [...MIGRATIONS[0], 'PRAGMA user_version'].length;
  expect(failedStates.slice(0, statementCount)).toEqual(Array(statementCount).fill([]));
});
