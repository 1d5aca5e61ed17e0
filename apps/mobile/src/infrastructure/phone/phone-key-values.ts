import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@stickleaf/types';

/** iOS keeps values up to this length in one manifest, which it parses and rewrites whole. */
const LONGEST_IN_MANIFEST = 1024;

/** AsyncStorage, with each record padded so that it gets a file of its own. None ends in a space. */
export const phoneKeyValues: KeyValueStore = {
  setItem: (key, value) => AsyncStorage.setItem(key, value.padEnd(LONGEST_IN_MANIFEST + 1)),
  multiGet: async (keys) =>
    (await AsyncStorage.multiGet(keys)).map(([key, value]) => [key, value?.trimEnd() ?? null]),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
