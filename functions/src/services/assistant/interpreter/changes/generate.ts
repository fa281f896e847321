import { ASSET_TYPES } from '@domain/rules/assets';
import { JOB_KINDS, STYLE_PRESET_NAMES } from '@domain/schemas/visuals';
import { findLinkTerm } from '@server/services/assistant/interpreter/changes/create-details';
import { askForText, isSaying, type Pattern } from '@server/services/assistant/interpreter/meaning';
import { is, says } from '@server/services/assistant/interpreter/reading/term';
import { takeText, trimmed } from '@server/services/assistant/interpreter/slots/free-text';
import { takeLink } from '@server/services/assistant/interpreter/slots/links';
import { RECORD_TYPES } from '@server/services/assistant/memory';

/** "Make an image of a loft at dusk", "render this in Japandi style for Mill Lane". */
export const generate: Pattern = (clause, scene) => {
  if (!clause.verb || !clause.orders('generate', 'create')) return undefined;
  const noun =
    clause.all(...JOB_KINDS).find((term) => !is(clause.before(term), 'it', 'them', 'called')) ??
    clause.verb;
  const kind =
    JOB_KINDS.find((one) => is(noun, one)) ??
    (says(clause.verb, 'draw', 'sketch', 'visualise', 'visualize') ? 'image' : undefined);
  if (!kind || clause.all(...RECORD_TYPES, 'notes').some(({ start }) => start < noun.start))
    return undefined;
  if (!is(clause.verb, 'generate') && !says(clause.verb, 'start')) return undefined;

  const project = takeLink(clause, scene, 'projects', findLinkTerm(clause, 'projects', 'for'));
  if (isSaying(project)) return project;
  const styleTerm = clause.take('style');
  const style = STYLE_PRESET_NAMES.find((name) => styleTerm?.words.startsWith(name.slice(0, 3)));
  clause.use(noun, ...clause.terms.filter((term) => says(term, 'style')));
  clause.use(
    ...clause
      .all('it', 'them', 'me', 'photo', 'projects', ...JOB_KINDS)
      .filter((term) => term.start < noun.end || !is(clause.after(term), 'unknown')),
  );

  const prompt = trimmed(clause.following(clause.verb).filter((term) => clause.isFree(term)))
    .map((term) => takeText(clause, [term]))
    .join(' ')
    .replace(/ (?=[,.;:'’])/g, '');
  if (!prompt && kind !== 'render' && !scene.hasAttachments)
    return askForText('What should it show?');

  return {
    kind: 'change',
    calls: [{ tool: 'generateVisual', input: { kind, prompt, style, project: project?.id } }],
    summary: `prepare that ${ASSET_TYPES[kind].noun}`,
    targets: [],
    care: 'named',
  };
};
