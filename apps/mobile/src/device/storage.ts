import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@shell/services';

export const storage: KeyValueStore = AsyncStorage;
