import {
  type Edit,
  type EditReader,
  takeFormer,
} from '@server/services/assistant/interpreter/changes/edit';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import { isSaying } from '@server/services/assistant/interpreter/meaning';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import {
  firstRun,
  namePart,
  phraseAfter,
  restAfter,
  takeText,
  trimmed,
} from '@server/services/assistant/interpreter/slots/free-text';
import { namesOf, takeLink } from '@server/services/assistant/interpreter/slots/links';
import { takeSource } from '@server/services/assistant/interpreter/slots/source';
import { DOUBT_CUES } from '@server/services/assistant/interpreter/vocabulary/cues';
import { RECORD_TYPES, type RecordType } from '@server/services/assistant/memory';
import type { FieldsInput } from '@server/services/assistant/tools/record-fields';

const TYPES_WITH = {
  name: RECORD_TYPES,
  email: ['contacts', 'leads'],
  phone: ['contacts', 'leads'],
  source: ['leads'],
  company: ['contacts'],
  address: ['contacts', 'projects'],
  client: ['projects', 'deals'],
  project: ['deadlines'],
} as const satisfies Partial<Record<keyof FieldsInput, readonly RecordType[]>>;

function setTo(
  field: keyof typeof TYPES_WITH,
  value: string,
  { shown = value, isUnsure = false } = {},
): Edit {
  const words = value ? `so that its ${field} is “${shown}”` : `so that it has no ${field}`;
  return {
    types: TYPES_WITH[field],
    applyTo: () => ({ fields: { [field]: value }, words, isUnsure: isUnsure || isStandIn(value) }),
  };
}

function readReach(field: 'email' | 'phone'): EditReader {
  return (clause) => {
    takeFormer(clause, `${field}Value`);
    const value = clause.take(`${field}Value`);
    const label = clause.find(field);
    if (!value || (label ? is(clause.before(label, 'new'), 'my') : clause.mood === 'statement'))
      return undefined;

    clause.use(
      label &&
        clause
          .all('new', ...(clause.has('name') ? (['it'] as const) : []))
          .find((term) => clause.after(term) === label),
    );
    clause.takeAll(field, 'moved');
    if (clause.has('name') && is(clause.before(value, 'be'), 'it'))
      clause.use(clause.before(value, 'be'));
    return setTo(field, value.text);
  };
}

/** "Something better" and "the new one" stand for a text that was not given. */
const isStandIn = (text: string) => /^(something|anything|whatever)\b|\bone$/.test(text);

/** The "to" or "is" after which the new text stands. */
function pivotAfter(clause: Clause, label: Term) {
  return clause.following(label).find((term) => says(term, 'to', 'as', 'is') || is(term, 'colon'));
}

const readNewName: EditReader = (clause) => {
  const called = clause
    .all('called')
    .find(
      (term) =>
        says(clause.before(term), 'now') ||
        (says(term, 'should be called') && clause.after(term)?.isProper),
    );
  const label = is(clause.verb, 'rename') ? clause.verb : clause.find('title');
  const pivot = called ?? (label && pivotAfter(clause, label));
  const rest = pivot ? firstRun(clause, clause.following(pivot)) : [];
  const isAllName =
    rest.every((term) => term.isProper || !is(term, 'when', ...DOUBT_CUES)) &&
    !rest.slice(1).some(({ names }) => names?.some(({ fit }) => fit === 'whole'));
  const name = takeText(clause, isAllName && is(rest.at(-1), 'unknown') ? rest : namePart(rest));
  if (!name) return undefined;

  clause.use(label, pivot);
  // "Its name is misspelt" gives no name.
  const isRemark = clause.mood === 'statement' && !called && !rest[0]?.isProper;
  return setTo('name', name, { isUnsure: isRemark });
};

function readText(field: 'company' | 'address'): EditReader {
  return (clause) => {
    const label = clause.find(field);
    const pivot = label && (/^(works|lives)/.test(label.words) ? label : pivotAfter(clause, label));
    const run =
      pivot &&
      (field === 'address' ? trimmed(restAfter(clause, pivot)) : phraseAfter(clause, pivot));
    // "Her address is wrong" gives no address.
    const isValue =
      run?.some((term) => term.isProper || is(term, 'number')) || clause.mood === 'order';
    if (!run?.length || !isValue || run.some((term) => is(term, ...DOUBT_CUES) && !term.isProper))
      return undefined;

    clause.use(
      label,
      clause.all('new').find((term) => clause.after(term) === label),
    );
    return setTo(field, takeText(clause, run));
  };
}

const readSource: EditReader = (clause, scene) => {
  const label = clause.find('source');
  const pivot = label && !clause.has('channel') ? pivotAfter(clause, label) : undefined;
  if (pivot && clause.mood !== 'order') return undefined;

  const source = pivot
    ? takeText(clause, phraseAfter(clause, pivot))
    : label && takeSource(clause, scene);
  if (!source) return undefined;
  clause.use(label);
  return setTo('source', source);
};

/** "Remove her phone number" empties a field, and deletes nobody. */
export const readClearing: EditReader = (clause) => {
  const fields = ['email', 'phone', 'source', 'company', 'address'] as const;
  // "The email from Ann" may be a letter, and not her address.
  const isUnsure = clause
    .all('letter')
    .some((term) => !is(clause.before(term), 'possessive', 'it', 'them', 'name'));
  const field = is(clause.verb, 'remove') && fields.find((one) => clause.takeAll(one));
  return field ? setTo(field, '', { isUnsure }) : undefined;
};

const readLink: EditReader = (clause, scene) => {
  const label = clause
    .all('contacts')
    .find((term) => !is(term, 'plural') && !is(clause.after(term), 'name'));
  const client =
    label || says(clause.verb, 'link') ? namesOf(clause, 'contacts').at(-1) : undefined;
  const project = namesOf(clause, 'projects').find((term) =>
    says(clause.before(term, 'article'), 'to', 'under', 'into'),
  );
  const isClient = client !== undefined && clause.all('name', 'it').length > 1;
  if (!isClient && !(project && clause.mood === 'order' && namesOf(clause, 'deadlines').length > 0))
    return undefined;

  const field = isClient ? 'client' : 'project';
  const link = isClient
    ? takeLink(clause, scene, 'contacts', client)
    : takeLink(clause, scene, 'projects', project);
  clause.use(isClient ? label : clause.find('projects'));
  if (isSaying(link)) return { types: TYPES_WITH[field], applyTo: () => link };
  // "Take the drawings to Mill Lane" is an errand.
  const isUnsure = says(clause.verb, 'take', 'bring', 'drop', 'give');
  return link && setTo(field, link.id, { shown: link.name, isUnsure });
};

export const DETAIL_READERS = [
  readNewName,
  readClearing,
  readReach('email'),
  readReach('phone'),
  readText('company'),
  readText('address'),
  readSource,
  readLink,
];
