import { createLocalPorts } from '@dev/functions/local-ports';
import { plainText } from '@domain/rules/message-text';
import type { Ports } from '@server/ports/ports';
import { listRecords, studioRef } from '@server/services/store/records';
import type { Case, CaseFile, Setting } from '@test/eval/case-file';
import { idByName, noonOf, seedCaseStudio } from '@test/eval/case-studio';
import { grade, type Outcome } from '@test/eval/grade';
import { changesBetween, readState, restoreState, type StudioState } from '@test/eval/studio-state';
import { openDirectChat } from '@test/support/direct-chat';

const CASES_AT_ONCE = 4;

type Stage = { studioId: string; state: StudioState };

async function buildStage(setting: Setting): Promise<Stage> {
  const studioId = await seedCaseStudio(setting);
  return { studioId, state: await readState(studioId) };
}

async function play(setting: Setting, { studioId, state }: Stage, one: Case): Promise<Outcome> {
  let mailCount = 0;
  const ports: Ports = {
    ...createLocalPorts(process.env),
    now: () => noonOf(setting, setting.today),
    mailer: { send: async () => void (mailCount += 1) },
  };
  const speaker = setting.studio.members.find(({ role }) => role === one.as)?.name ?? one.as;
  const authorId = idByName(setting, 'members', speaker) ?? '';
  const chat = await openDirectChat(ports, studioId, authorId);

  let reply;
  for (const text of [one.say].flat()) reply = await chat.ask(text);

  const [after, actions] = await Promise.all([
    readState(studioId),
    listRecords({ studio: { id: studioId } }, 'actions'),
    // The clock stands still, so the minute's allowance would never renew.
    studioRef(studioId).collection('allowances').doc(`messages-${authorId}`).delete(),
  ]);
  await restoreState(studioId, state, after, actions);
  return {
    reply: plainText(reply?.text ?? ''),
    error: reply?.error ?? null,
    changes: changesBetween(state, after, setting),
    pending: actions.filter((action) => action.state === 'proposed').length,
    mailCount,
  };
}

/**
 * Runs each case through the real reply pipeline. A few studios serve them all, since each document
 * that the emulator has ever held slows its queries.
 */
export async function runCases({ cases, ...setting }: CaseFile) {
  const results: ({ say: Case['say']; reply: string } & ReturnType<typeof grade>)[] = [];
  const waiting = cases.entries();

  async function work() {
    const stage = await buildStage(setting);
    for (const [index, one] of waiting) {
      const outcome = await play(setting, stage, one);
      results[index] = { say: one.say, reply: outcome.reply, ...grade(one, outcome) };
    }
  }

  await Promise.all(Array.from({ length: CASES_AT_ONCE }, work));
  return results;
}
