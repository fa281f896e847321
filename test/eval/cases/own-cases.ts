import { caseFileSchema } from '@test/eval/case-file';
import { ADDITIONS } from '@test/eval/cases/additions';
import { CONVERSATIONS } from '@test/eval/cases/conversations';
import { EDITS } from '@test/eval/cases/edits';
import { FINANCE } from '@test/eval/cases/finance';
import { QUESTIONS } from '@test/eval/cases/questions';
import { RESTRAINT } from '@test/eval/cases/restraint';
import { SETTING } from '@test/eval/cases/setting';

/** Model-written and model-labelled. */
export const OWN_CASES = caseFileSchema.parse({
  ...SETTING,
  cases: [...QUESTIONS, ...ADDITIONS, ...EDITS, ...FINANCE, ...CONVERSATIONS, ...RESTRAINT],
});
