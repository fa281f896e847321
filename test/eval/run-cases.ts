import { createLocalPorts } from '@dev/functions/local-ports';
import { plainText } from '@domain/rules/message-text';
import type { Ports } from '@server/ports/ports';
import { listRecords, studioRef } from '@server/services/store/records';
import type { Case, CaseFile, Setting } from '@test/eval/case-file';
import { idByName, noonOf, seedCaseStudio } from '@test/eval/case-studio';
import { grade, type Outcome } from '@test/eval/grade';
import { changesBetween, readState, type StudioState } from '@test/eval/studio-state';
import { openDirectChat } from '@test/support/direct-chat';

const CASES_AT_ONCE = 4;

type Stage = { studioId: string; state: StudioState };

async function buildStage(setting: Setting): Promise<Stage> {
  const studioId = await seedCaseStudio(setting);
  return { studioId, state: await readState(studioId) };
}

async function play(setting: Setting, { studioId, state }: Stage, one: Case) {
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
  const outcome: Outcome = {
    reply: plainText(reply?.text ?? ''),
    error: reply?.error ?? null,
    changes: changesBetween(state, after, setting),
    pending: actions.filter((action) => action.state === 'proposed').length,
    mailCount,
  };
  return { outcome, isUntouched: actions.length === 0 && outcome.changes.length === 0 };
}

/** Runs each case through the real reply pipeline. A studio serves again only if nothing in it changed. */
export async function runCases({ cases, ...setting }: CaseFile) {
  const results: ({ say: Case['say']; reply: string } & ReturnType<typeof grade>)[] = [];
  const waiting = cases.entries();

  async function work() {
    let stage: Stage | undefined;
    for (const [index, one] of waiting) {
      stage ??= await buildStage(setting);
      const { outcome, isUntouched } = await play(setting, stage, one);
      results[index] = { say: one.say, reply: outcome.reply, ...grade(one, outcome) };
      if (!isUntouched) stage = undefined;
    }
  }

  await Promise.all(Array.from({ length: CASES_AT_ONCE }, work));
  return results;
}
