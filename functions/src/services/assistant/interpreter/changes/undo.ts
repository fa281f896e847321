import type { Pattern } from '@server/services/assistant/interpreter/meaning';
import { says } from '@server/services/assistant/interpreter/reading/term';

const WHAT_WAS_DONE = [
  'last',
  'previous',
  'change',
  'changes',
  'action',
  'edit',
  'thing',
  'one',
  'what',
  'you',
  'did',
  'no',
  'wait',
];

export const undo: Pattern = (clause) => {
  if (!clause.orders('undo')) return undefined;
  clause.takeAll('it', 'them');
  clause.use(...clause.terms.filter((term) => says(term, ...WHAT_WAS_DONE)));

  return {
    kind: 'change',
    calls: [{ tool: 'undoLast', input: {} }],
    summary: 'undo the last thing that I did here',
    targets: [],
    care: 'implied',
  };
};
