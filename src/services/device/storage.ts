import AsyncStorage from '@react-native-async-storage/async-storage';

export const deviceStorage = {
  read: (key: string) => AsyncStorage.getItem(key),
  write: (key: string, value: string) => AsyncStorage.setItem(key, value),
  keys: () => AsyncStorage.getAllKeys(),
  remove: (keys: string[]) => AsyncStorage.multiRemove(keys),
};
