import type { crmCalls } from '@domain/contracts/crm';
import type { Area } from '@server/handlers/area';
import { undoImport } from '@server/services/import/undo-import';

// The readers and the CSV writer load only for the calls that use them.
export const crmArea: Area<typeof crmCalls> = {
  calls: {
    previewImport: async (context, input) =>
      (await import('@server/services/import/plan-import')).previewImport(context, input),
    runImport: async (context, input) =>
      (await import('@server/services/import/run-import')).runImport(context, input),
    undoImport,
    exportList: async (context, input) =>
      (await import('@server/services/crm/export-list')).exportList(context, input),
  },
};
