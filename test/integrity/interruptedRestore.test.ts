import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import { hasStagingTables } from '../../src/services/database/stagingRepository';
import { openStorage } from '../../src/services/openStorage';
import { createBackupText, restoreContent } from '../support/backup';
import { seedServices } from '../support/seedServices';
import { CAFE_DATA, readStoredData } from '../support/storedData';

const OLD_DATA = { sales: [{ id: 'old-sale' }], logoBase64: 'AAAA' };

/** Returns services whose storage rejects every call after the first `callCount`, cleanups too. */
function killAfterCalls(services, callCount) {
  let remainingCallCount = callCount;
  const handler = {
    get(target, name) {
      if (typeof target[name] !== 'function') {
        return target[name];
      }
      return (...args) =>
        --remainingCallCount < 0 ? Promise.reject(new Error('killed')) : target[name](...args);
    },
  };
  return {
    database: new Proxy(services.database, handler),
    fileStorage: new Proxy(services.fileStorage, handler),
    wasKilled: () => remainingCallCount < 0,
  };
}

let sourceServices;
/** One entry for each storage call at which a restore can be killed, after the next launch. */
let relaunchedServices;

beforeEach(async () => {
  sourceServices = await seedServices(CAFE_DATA);
  const backupText = await createBackupText(sourceServices);
  relaunchedServices = [];

  let killedServices;
  do {
    const services = await seedServices(OLD_DATA);
    killedServices = killAfterCalls(services, relaunchedServices.length);
    await Promise.allSettled([restoreContent(killedServices, backupText)]);
    await openStorage(services);
    relaunchedServices.push(services);
  } while (killedServices.wasKilled());
});

async function listDistinctResults(readResult) {
  return uniqWith(await Promise.all(relaunchedServices.map(readResult)), isEqual);
}

test('a killed restore leaves either the old data or the new, whole', async () => {
  const oldState = await readStoredData(await seedServices(OLD_DATA));
  const newState = await readStoredData(sourceServices);

  expect(await listDistinctResults(readStoredData)).toEqual([oldState, newState]);
});

test('a killed restore leaves no staging table after the next launch', async () => {
  expect(await listDistinctResults(({ database }) => hasStagingTables(database))).toEqual([false]);
});

test('a killed restore leaves one logo file after the next launch', async () => {
  const countLogoFiles = ({ fileStorage }) =>
    [...fileStorage.files.keys()].filter(path => path.startsWith('/documents/')).length;

  expect(await listDistinctResults(countLogoFiles)).toEqual([1]);
});
