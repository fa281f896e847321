import type { z } from 'zod';

import { addNote } from '@server/services/assistant/tools/add-note';
import { assignRecords } from '@server/services/assistant/tools/assign-records';
import { briefMe } from '@server/services/assistant/tools/brief-me';
import { chaseInvoices } from '@server/services/assistant/tools/chase-invoices';
import { convertLeads } from '@server/services/assistant/tools/convert-leads';
import { createRecords } from '@server/services/assistant/tools/create-records';
import { deleteRecords } from '@server/services/assistant/tools/delete-records';
import { describeRecord } from '@server/services/assistant/tools/describe-record';
import { describeStudio } from '@server/services/assistant/tools/describe-studio';
import { draftInvoice } from '@server/services/assistant/tools/draft-invoice';
import { fileAttachments } from '@server/services/assistant/tools/file-attachments';
import { findContacts } from '@server/services/assistant/tools/find-contacts';
import { findDeadlines } from '@server/services/assistant/tools/find-deadlines';
import { findDeals } from '@server/services/assistant/tools/find-deals';
import { findHours } from '@server/services/assistant/tools/find-hours';
import { findInvoices } from '@server/services/assistant/tools/find-invoices';
import { findLeads } from '@server/services/assistant/tools/find-leads';
import { findProjectFiles } from '@server/services/assistant/tools/find-project-files';
import { findProjects } from '@server/services/assistant/tools/find-projects';
import { generateVisual } from '@server/services/assistant/tools/generate-visual';
import { logTime } from '@server/services/assistant/tools/log-time';
import { recordPayment } from '@server/services/assistant/tools/record-payment';
import { sendEmail } from '@server/services/assistant/tools/send-email';
import { setPhase } from '@server/services/assistant/tools/set-phase';
import { showFees } from '@server/services/assistant/tools/show-fees';
import { showKpis } from '@server/services/assistant/tools/show-kpis';
import { undoLast } from '@server/services/assistant/tools/undo-last';
import { updateRecords } from '@server/services/assistant/tools/update-records';

export const TOOLS = {
  findLeads,
  findContacts,
  findDeals,
  findProjects,
  findDeadlines,
  findProjectFiles,
  describeRecord,
  describeStudio,
  briefMe,
  createRecords,
  updateRecords,
  assignRecords,
  deleteRecords,
  convertLeads,
  setPhase,
  addNote,
  sendEmail,
  fileAttachments,
  generateVisual,
  undoLast,
  logTime,
  findHours,
  showKpis,
  findInvoices,
  showFees,
  draftInvoice,
  recordPayment,
  chaseInvoices,
};

type ToolName = keyof typeof TOOLS;
type ToolInput<N extends ToolName> = z.input<(typeof TOOLS)[N]['input']>;
export type ToolCall = { [N in ToolName]: { tool: N; input: ToolInput<N> } }[ToolName];
