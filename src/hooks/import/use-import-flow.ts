import { useState } from 'react';

import { IMPORT_TIMEOUT_MS } from '@/constants/import';
import { useTask } from '@/hooks/use-task';
import { describeError } from '@/services/firebase/describe-error';
import { newId } from '@/services/firebase/new-id';
import { pickDocuments } from '@/services/media/pick-files';
import { readBase64 } from '@/services/media/read-base64';
import { requireOnline } from '@/stores/connection-store';
import { call } from '@/stores/server-calls';
import type { CallInput } from '@domain/contracts/calls';
import { requireImportSize } from '@domain/rules/import';
import type { CrmList } from '@domain/schemas/crm';
import type { ImportChoices, ImportPreview, RowReport } from '@domain/schemas/import';

type ImportRequest = CallInput<'runImport'>;
export type ImportDraft = { request: ImportRequest; preview: ImportPreview; result?: RowReport[] };

/** A file on its way in: chosen, reviewed, then run. A step that fails leaves the one before as it was. */
export function useImportFlow() {
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const showProblem = (error: unknown) => setProblem(describeError(error));

  const reading = useTask(async (request: ImportRequest) => {
    setProblem(null);
    setDraft({ request, preview: await call('previewImport', request, IMPORT_TIMEOUT_MS) });
  }, showProblem);

  async function pickFile(list: CrmList) {
    requireOnline();
    // No filter by type, since systems disagree on what a CSV or a vCard is.
    const [file] = await pickDocuments();
    if (!file) return;

    requireImportSize(file.sizeBytes);
    const base64 = await readBase64(file.uri);
    await reading.run({ importId: newId(), fileName: file.name, base64, choices: { list } });
  }

  const importing = useTask(async () => {
    if (!draft) return;
    setProblem(null);
    const { rows } = await call('runImport', draft.request, IMPORT_TIMEOUT_MS);
    setDraft({ ...draft, result: rows });
  }, showProblem);

  function startOver() {
    setProblem(null);
    setDraft(null);
  }

  return {
    draft,
    problem,
    isReading: reading.isBusy,
    importing,
    startOver,
    chooseFile: (list: CrmList) => void pickFile(list).catch(showProblem),
    revise: (choices: ImportChoices) => void (draft && reading.run({ ...draft.request, choices })),
  };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
