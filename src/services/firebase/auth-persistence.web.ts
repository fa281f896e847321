import { browserLocalPersistence } from 'firebase/auth';

export function authPersistence() {
  return browserLocalPersistence;
}
