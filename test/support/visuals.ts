import { createLocalPorts } from '@dev/functions/local-ports';
import { mediaPath } from '@domain/contracts/paths';
import { BLANK_ASSET } from '@domain/rules/assets';
import { chargeFor } from '@domain/rules/job-credits';
import { postCreditEntry } from '@server/services/credits/ledger';
import { collectionRef } from '@server/services/store/records';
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

/** A paid render that the emulator's own worker leaves alone, since it was not created as queued. */
export async function plantRender(studio, fields) {
  const { source, ...job } = renderOf(await uploadPhoto(studio, studio.member));
  const asset = await studio.add('assets', {
    ...BLANK_ASSET,
    ...job,
    title: 'Hall',
    state: 'running',
    creditCost: 5,
    sourcePath: source.path,
    createdBy: studio.member.id,
  });
  await postCreditEntry(await studio.contextOf(studio.member), chargeFor(asset));
  await collectionRef(studio.id, 'assets').doc(asset.id).update(fields);
  return asset;
}
