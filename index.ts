import { readFirebaseSettings } from '@/config/firebase-settings';
import { start } from '@/start';

// A deployment that has a media store or a push gateway hands it in here.
start({ firebase: readFirebaseSettings() });
