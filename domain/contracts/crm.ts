import { z } from 'zod';

import { coreActions } from '@domain/contracts/core';
import { defineCall, type FileInCall } from '@domain/contracts/define-call';
import { ACTION_MAX_CHANGES, FILE_NAME_MAX_CHARS } from '@domain/limits';
import { contactFields, CRM_LISTS, dealFields } from '@domain/schemas/crm';
import { idField, textField } from '@domain/schemas/fields';
import { importChoices, type ImportPreview, type RowReport } from '@domain/schemas/import';

const importFile = z.object({ base64: z.string(), choices: importChoices });

export const crmCalls = {
  /** Says what an import would do, and writes nothing. */
  previewImport: defineCall<ImportPreview>()('member', importFile),
  /** Repeating an `importId` finishes that import, so that one Undo takes all of it back. */
  runImport: defineCall<{ rows: RowReport[] }>()(
    'member',
    importFile.extend({ importId: idField, fileName: textField(FILE_NAME_MAX_CHARS) }),
  ),
  /** `kept` names the records that stay because they were changed or linked after the import. */
  undoImport: defineCall<{ kept: string[] }>()('member', z.object({ importId: idField })),
  exportList: defineCall<FileInCall>()('member', z.object({ list: z.enum(CRM_LISTS) })),
};

export const crmActions = {
  /** Whatever is left out comes from the lead. */
  'lead.convert': z.object({
    id: idField,
    contactId: idField.optional(),
    contact: contactFields.pick({ name: true, company: true }).partial().default({}),
    deal: dealFields.pick({ title: true, value: true, expectedClose: true }).partial().default({}),
  }),
  'record.assignMany': z.object({
    records: z
      .array(coreActions['record.assign'].omit({ ownerId: true }))
      .min(1, 'Choose a record')
      .max(ACTION_MAX_CHANGES),
    ownerId: idField,
  }),
};
