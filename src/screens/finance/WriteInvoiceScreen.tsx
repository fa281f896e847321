import { DraftForm } from '@/components/finance/draft-form';
import { WaitingScreen } from '@/components/finance/waiting-screen';
import { RecordGate } from '@/components/records/record-gate';
import { useBilling } from '@/hooks/finance/use-billing';
import { useFee } from '@/hooks/finance/use-fee';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { runAction } from '@/stores/server-calls';
import { buyerFrom } from '@domain/rules/billing';
import { blankLine } from '@domain/schemas/invoice-forms';
import type { Project } from '@domain/schemas/projects';

const TITLE = 'New invoice';

type BlankInvoiceProps = { project?: Project; contactId?: string | null; currency: string };

function BlankInvoice({ project, contactId, currency }: BlankInvoiceProps) {
  const { billing, savedAt, load } = useBilling();
  const contact = useRecord('contacts', contactId);
  const projectId = project?.id ?? null;
  if (!load.isLoaded) return <WaitingScreen title={TITLE} load={load} />;

  return (
    <DraftForm
      key={`${savedAt}/${contact?.id}`}
      title={TITLE}
      eyebrow={project?.name}
      currency={currency}
      name={`invoices/new/${projectId}`}
      initialValues={{
        buyer: buyerFrom(contact),
        lines: [blankLine(String(billing.taxPct))],
        datedOn: null,
        dueAt: null,
        note: '',
      }}
      backTo="management"
      save={async (fields) => {
        const { targetId } = await runAction('invoice.draft', {
          from: 'lines',
          projectId,
          currency,
          ...fields,
        });
        return `management/invoices/${targetId}`;
      }}
    />
  );
}

type ProjectInvoiceProps = { project: Project };

function ProjectInvoice({ project }: ProjectInvoiceProps) {
  const { fee, load } = useFee(project);
  if (!load.isLoaded) return <WaitingScreen title={TITLE} load={load} />;
  return <BlankInvoice project={project} contactId={project.clientId} currency={fee.currency} />;
}

type WriteInvoiceScreenProps = { projectId?: string; contactId?: string };

export function WriteInvoiceScreen({ projectId, contactId }: WriteInvoiceScreenProps) {
  const { currency } = useStudio().studio;
  if (!projectId) return <BlankInvoice contactId={contactId} currency={currency} />;
  return (
    <RecordGate collection="projects" id={projectId}>
      {(project) => <ProjectInvoice project={project} />}
    </RecordGate>
  );
}
