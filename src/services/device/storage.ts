import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

/** The name picks the database file: changing it would leave every stored book behind. */
export const deviceStorage: KeyValueStorage = createAsyncStorage('gift-record-book');
