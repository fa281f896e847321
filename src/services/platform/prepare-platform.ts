import '@/services/platform/device-time-zone';
// Hermes cannot list time zones or name their offsets, which @date-fns/tz relies on.
import '@formatjs/intl-getcanonicallocales/polyfill';
import '@formatjs/intl-locale/polyfill';
import '@formatjs/intl-datetimeformat/polyfill-force';
import '@formatjs/intl-datetimeformat/locale-data/en';
import '@formatjs/intl-datetimeformat/add-all-tz';
import '@formatjs/intl-enumerator/polyfill';
