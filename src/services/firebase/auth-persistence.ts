import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// The SDK exports this on React Native, but its published types are the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export function authPersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
