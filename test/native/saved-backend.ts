import { COLLECTIONS } from '@domain/collections';
import documents from '@test/fixtures/studio-v1.json';
import answers from '@test/native/answers.json';
import { recordsIn } from '@test/support/screen-routes';

const COMPARISONS = {
  '==': (field, value) => field === value,
  '>=': (field, value) => field >= value,
  '<=': (field, value) => field <= value,
  '<': (field, value) => field < value,
  in: (field, values) => values.includes(field),
  'array-contains': (field, value) => field.includes(value),
};

const parsed = (name) =>
  recordsIn(documents, name).map((record) => COLLECTIONS[name].schema.parse(record));
const stop = () => {};

// The app's Firebase services, answering from the saved studio. The browser tests run the real ones.

export function watchDocument(path, schema, { onValue }) {
  onValue(
    documents[path] ? schema.parse({ ...documents[path], id: path.split('/').at(-1) }) : null,
  );
  return stop;
}

export function watchPage(_studioId, name, { where = [] }, _size, { onValue }) {
  const matches = (record) =>
    where.every(([field, operator, value]) => COMPARISONS[operator](record[field], value));
  onValue(parsed(name).filter(matches), false, true);
  return stop;
}

export async function syncCollection({ name, onCopy }) {
  onCopy({ records: parsed(name), cursorMs: 0 });
}

export async function callServer(_studioId, name) {
  if (!(name in answers)) throw new Error(`answers.json has nothing for ${name}`);
  return answers[name];
}
