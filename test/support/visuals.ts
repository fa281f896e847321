import { createLocalPorts } from '@dev/functions/local-ports';
import { mediaPath } from '@domain/contracts/paths';
import { redOverBlue } from '@test/support/photos';
import { type TestStudio, uniqueId } from '@test/support/studio';

export const { media } = createLocalPorts(process.env);

/** Puts a file where `person` would upload it. The usual one is a thin strip, which renders quickly. */
export async function uploadPhoto(studio: TestStudio, person, bytes?: Buffer, name = 'hall.jpg') {
  const content = bytes ?? (await redOverBlue(768, 64).jpeg().toBuffer());
  const path = mediaPath(studio.id, person.id, uniqueId(), name);
  await media.write(path, content, 'image/jpeg');
  return { path, name, mime: 'image/jpeg', sizeBytes: content.length };
}

export const renderOf = (source, fields = {}) => ({
  kind: 'render',
  source,
  prompt: '',
  stylePreset: 'japandi',
  projectId: null,
  ...fields,
});

/** The balance, once it is seen to equal the sum of the ledger. */
export async function checkedBalance(studio: TestStudio) {
  const { creditBalance } = await studio.reload();
  const sum = (await studio.list('creditEntries')).reduce((total, { delta }) => total + delta, 0);
  if (sum !== creditBalance) throw new Error(`The ledger sums to ${sum}, not ${creditBalance}`);
  return creditBalance;
}
