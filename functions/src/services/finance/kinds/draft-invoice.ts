import { Refusal } from '@domain/contracts/errors';
import { feeReport } from '@domain/queries/fees';
import { isUnbilled } from '@domain/queries/hours';
import { buyerFrom } from '@domain/rules/billing';
import { newDraft } from '@domain/rules/invoice-drafts';
import { hoursLines, phaseLine } from '@domain/rules/invoice-lines';
import { formatMoney } from '@domain/rules/money';
import type { Invoice, InvoiceFields } from '@domain/schemas/invoice';
import type { Project } from '@domain/schemas/projects';
import type { PlanContext } from '@server/services/actions/kind';
import { loadBilling } from '@server/services/finance/billing';
import { listOfProject, loadFee } from '@server/services/finance/fees';
import { lockChanges } from '@server/services/finance/kinds/lock-changes';
import type { Planner } from '@server/services/finance/kinds/planner';
import { invoiceRows } from '@server/services/finance/kinds/preview-rows';
import { findRecord, requireRecord } from '@server/services/store/records';

type Payload = Parameters<Planner<'invoice.draft'>>[1];
type Account = Awaited<ReturnType<typeof loadAccount>>;

/** A contact has no tax id, so that carries over from the project's last invoice to the same buyer. */
async function loadBuyer(context: PlanContext, project: Project, invoices: Invoice[]) {
  const buyer = buyerFrom(
    project.clientId ? await findRecord(context, 'contacts', project.clientId) : null,
  );
  const [last] = invoices
    .filter((invoice) => invoice.buyer.name === buyer.name)
    .sort((a, b) => b.createdAt - a.createdAt);
  return { ...buyer, taxId: last?.buyer.taxId ?? '' };
}

async function loadAccount(context: PlanContext, projectId: string) {
  const project = await requireRecord(context, 'projects', projectId);
  const [fee, billing, invoices] = await Promise.all([
    loadFee(context, project),
    loadBilling(context),
    listOfProject(context, 'invoices', projectId),
  ]);
  return { project, fee, billing, invoices, buyer: await loadBuyer(context, project, invoices) };
}

function linesFromPhases(account: Account, phaseId: string | undefined) {
  const { project, fee } = account;
  if (fee.amount === 0)
    throw new Refusal(
      'failed-precondition',
      `${project.name} has no fee yet. Set one in Management.`,
    );

  const due = feeReport({ ...account, hours: [] }).phases.filter(
    ({ id, toBill }) => toBill > 0 && (!phaseId || id === phaseId),
  );
  if (due.length > 0) return due.map((phase) => phaseLine(phase, account));
  throw new Refusal(
    'failed-precondition',
    `${phaseId ? 'That phase' : project.name} has earned nothing that is not already on an invoice or a draft.`,
  );
}

async function linesFromHours(
  context: PlanContext,
  account: Account,
  phaseId: string | null | undefined,
) {
  const { project } = account;
  const entries = (await listOfProject(context, 'timeEntries', project.id))
    .filter(isUnbilled)
    // Hours on a phase that has since been removed count as outside any phase.
    .map((entry) => ({
      ...entry,
      phaseId: project.phases.find(({ id }) => id === entry.phaseId)?.id ?? null,
    }))
    .filter((entry) => phaseId === undefined || entry.phaseId === phaseId);
  if (entries.length > 0) return hoursLines(entries, context.members, account);
  throw new Refusal(
    'failed-precondition',
    `${phaseId ? 'That phase' : project.name} has no unbilled hours.`,
  );
}

async function buildDraft(context: PlanContext, payload: Payload): Promise<InvoiceFields> {
  if (payload.from === 'lines') {
    const { projectId, currency, lines, datedOn = null, dueAt = null, note = '' } = payload;
    const account = projectId ? await loadAccount(context, projectId) : null;
    return newDraft({
      projectId,
      currency,
      buyer: payload.buyer ?? account?.buyer ?? buyerFrom(null),
      lines: lines.map((line) => ({ ...line, timeEntryIds: [] })),
      datedOn,
      dueAt,
      note,
    });
  }

  const account = await loadAccount(context, payload.projectId);
  const lines =
    payload.from === 'phase'
      ? linesFromPhases(account, payload.phaseId)
      : await linesFromHours(context, account, payload.phaseId);
  return newDraft({
    projectId: payload.projectId,
    currency: account.fee.currency,
    buyer: account.buyer,
    lines,
  });
}

export const planDraftInvoice: Planner<'invoice.draft'> = async (context, payload) => {
  const { actionId: id, me } = context;
  const draft = await buildDraft(context, payload);
  const to = draft.buyer.name && ` to ${draft.buyer.name}`;
  return {
    title: `Draft an invoice for ${formatMoney(draft.amount, draft.currency)}${to}`,
    target: { collection: 'invoices', id },
    changes: [
      { collection: 'invoices', id, ownerId: me.id, before: null, after: draft },
      ...lockChanges(
        draft.lines.flatMap((line) => line.timeEntryIds),
        { from: null, to: id },
      ),
    ],
    preview: invoiceRows(draft),
  };
};
