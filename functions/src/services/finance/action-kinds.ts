import { planChangeDraft, planDeleteDraft } from '@server/services/finance/kinds/change-draft';
import { planDraftInvoice } from '@server/services/finance/kinds/draft-invoice';
import { refuseUndoAfterChange } from '@server/services/finance/kinds/guard-undo';
import { planIssueCreditNote, planIssueInvoice } from '@server/services/finance/kinds/issue';
import { planEmailInvoice, planRemind } from '@server/services/finance/kinds/mail';
import { planRecordPayment, planRemovePayment } from '@server/services/finance/kinds/payments';
import type { FinanceKinds } from '@server/services/finance/kinds/planner';
import { planDeleteTime, planLogTime } from '@server/services/finance/kinds/time';

const UNDOABLE = {
  external: false,
  reversible: true,
  askers: 'finance',
  guardUndo: refuseUndoAfterChange,
} as const;
const FINAL = { external: false, reversible: false, askers: 'finance' } as const;

export const financeKinds: FinanceKinds = {
  'time.log': { ...UNDOABLE, askers: 'members', plan: planLogTime },
  'time.delete': { ...UNDOABLE, askers: 'members', plan: planDeleteTime },
  'invoice.draft': { ...UNDOABLE, plan: planDraftInvoice },
  'invoice.change': { ...UNDOABLE, plan: planChangeDraft },
  'invoice.delete': { ...UNDOABLE, plan: planDeleteDraft },
  'invoice.issue': { ...FINAL, plan: planIssueInvoice },
  'invoice.credit': { ...FINAL, plan: planIssueCreditNote },
  'invoice.email': { ...FINAL, external: true, plan: planEmailInvoice },
  'invoice.remind': { ...FINAL, external: true, plan: planRemind },
  'payment.record': { ...UNDOABLE, plan: planRecordPayment },
  'payment.remove': { ...UNDOABLE, plan: planRemovePayment },
};
