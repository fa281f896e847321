import { foldText } from '@domain/queries/search';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import { is, says } from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { phraseAfter } from '@server/services/assistant/interpreter/slots/free-text';

const USUAL_NAMES: [RegExp, string][] = [
  [/^refer/, 'referral'],
  [/^insta/, 'instagram'],
  [/^(web|our site)/, 'website'],
];

/** In the spelling that the studio already uses, so that one source is counted as one. */
function asStudioWritesIt({ leads }: Scene, typed: string) {
  const [, usual = foldText(typed)] =
    USUAL_NAMES.find(([name]) => name.test(foldText(typed))) ?? [];
  const known = leads.find(({ source }) => foldText(source) === usual)?.source;
  return known ?? (usual === foldText(typed) ? typed : usual);
}

/** "The trade fair leads", where that is a source which the studio has. */
function knownSource(clause: Clause, { leads }: Scene) {
  const words = clause.all('unknown');
  const typed = foldText(clause.textOf(words));
  return clause.has('plural') && leads.some(({ source }) => foldText(source) === typed)
    ? words
    : [];
}

/** A known channel, or any words after "source" or "via". After "from" may stand the lead's own name. */
export function takeSource(clause: Clause, scene: Scene, trustsFrom = true) {
  const prepositions = ['via', 'through', ...(trustsFrom ? ['from'] : [])];
  const channel = clause
    .all('channel')
    .findLast((term) => !clause.after(term)?.isProper && !is(clause.before(term), 'called'));
  const label =
    clause.find('source') ?? clause.all('preposition').find((term) => says(term, ...prepositions));
  const words = channel
    ? [channel]
    : label
      ? phraseAfter(clause, label)
      : knownSource(clause, scene);
  if (!words.some((term) => is(term, 'channel', 'unknown', 'name'))) return undefined;

  clause.use(...words);

  clause.use(
    label,
    ...(channel && says(channel, 'referred') && says(clause.after(channel), 'by')
      ? phraseAfter(clause, channel)
      : []),
  );
  const isSlip = channel && foldText(channel.text) !== channel.words;
  return asStudioWritesIt(scene, isSlip ? channel.words : clause.textOf(words));
}
