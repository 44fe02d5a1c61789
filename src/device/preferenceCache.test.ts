import AsyncStorage from '@react-native-async-storage/async-storage';
import { preferenceCache } from './preferenceCache';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

afterEach(() => AsyncStorage.clear());

test('returns the preferences that were written', async () => {
  await preferenceCache.write({ language: 'fr', theme: 'light' });

  expect(await preferenceCache.read()).toEqual({ language: 'fr', theme: 'light' });
});

test.each([{}, { language: 'fr' }, { language: 'de', theme: 'dark' }])(
  'returns null for the stored entries %j',
  async entries => {
    await AsyncStorage.setMany(entries);

    expect(await preferenceCache.read()).toBeNull();
  },
);
