// Loading the mocks here shares them with the isolated module registry of each launch.
const { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, secureItems, setItemAsync } =
  jest.requireMock('expo-secure-store');
const { databaseFiles, recordStatement } = jest.requireMock('expo-sqlite');
const { reportCrash } = jest.requireMock('../../../app/src/services/crashes/crashReporting');

/** Opens the storage from freshly loaded modules, as each launch of the app does. */
function openStorageAfterLaunch() {
  let userStorage;
  jest.isolateModules(() => {
    userStorage = require('../../../app/src/services/storage/userStorage');
  });
  return userStorage.openUserStorage('ana');
}

beforeEach(() => {
  secureItems.clear();
  databaseFiles.clear();
});

test('the first launch stores a raw key that cannot leave the device', async () => {
  await openStorageAfterLaunch();
  expect(setItemAsync).toHaveBeenCalledWith(
    'database_key',
    expect.stringMatching(/^[0-9a-f]{64}$/),
    { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  );
});

test('the key is applied before any other statement', async () => {
  await openStorageAfterLaunch();
  expect(recordStatement).toHaveBeenNthCalledWith(
    1,
    `PRAGMA key = "x'${secureItems.get('database_key')}'"`,
  );
});

test('a later launch applies the same key', async () => {
  await openStorageAfterLaunch();
  const [keyStatement] = recordStatement.mock.calls[0];
  recordStatement.mockClear();

  await openStorageAfterLaunch();
  expect(recordStatement).toHaveBeenNthCalledWith(1, keyStatement);
  expect(setItemAsync).toHaveBeenCalledTimes(1);
});

test('a database restored without its key is replaced', async () => {
  await (await openStorageAfterLaunch()).drafts.write('checkIn', { mood: 4 });
  secureItems.clear();

  const storage = await openStorageAfterLaunch();
  expect(await storage.drafts.readAll()).toEqual({});
});

test('a failed key read leaves the database intact for the next launch', async () => {
  await (await openStorageAfterLaunch()).drafts.write('checkIn', { mood: 4 });
  getItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));
  expect(await openStorageAfterLaunch()).toBeNull();
  expect(reportCrash).toHaveBeenCalledTimes(1);
  reportCrash.mockClear();

  const storage = await openStorageAfterLaunch();
  expect(await storage.drafts.readAll()).toEqual({ checkIn: { mood: 4 } });
});
