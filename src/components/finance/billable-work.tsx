import { FeeGaps } from '@/components/finance/fee-gaps';
import { EmptyLine } from '@/components/ui/empty-line';
import { Loaded } from '@/components/ui/loaded';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDraftInvoice } from '@/hooks/finance/use-draft-invoice';
import { useFeeReports } from '@/hooks/finance/use-fee-reports';
import { formatDuration } from '@domain/rules/duration';
import { formatMoney } from '@domain/rules/money';
import { sumOf } from '@domain/rules/sum';

type ChoicesProps<Id> = {
  title: string;
  allLabel: string;
  emptyMessage: string;
  parts: { id: Id; name: string; size: number; caption?: string }[];
  format: (size: number) => string;
  /** For all of them the key is left out, since a call would turn `undefined` into null. */
  onChoose: (choice: { phaseId?: Id }) => void;
};

function Choices<Id>({ title, allLabel, emptyMessage, parts, format, onChoose }: ChoicesProps<Id>) {
  const open = parts.filter(({ size }) => size > 0);
  const all = {
    id: undefined,
    name: allLabel,
    caption: undefined,
    size: sumOf(open, ({ size }) => size),
  };

  return (
    <Section title={title} accent="gold">
      {open.length === 0 ? (
        <EmptyLine icon="receipt-outline" message={emptyMessage} />
      ) : (
        <RowGroup>
          {(open.length > 1 ? [...open, all] : open).map(({ id, name, size, caption }) => (
            <GroupRow
              key={String(id)}
              title={name}
              caption={caption}
              trailing={<Text variant="label">{format(size)}</Text>}
              onPress={() => onChoose(id === undefined ? {} : { phaseId: id })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

type BillableWorkProps = { projectId: string };

/** What a project could be invoiced for now. A tap drafts it. */
export function BillableWork({ projectId }: BillableWorkProps) {
  const {
    reports: [report],
    load,
  } = useFeeReports([projectId]);
  const drafting = useDraftInvoice('replace');
  if (!report) return <Loaded load={load} skeletonRows={2} />;
  if (drafting.isBusy) return <Skeleton rows={2} />;
  const money = (minor: number) => formatMoney(minor, report.fee.currency);

  return (
    <>
      <Choices
        title="Bill a stage"
        allLabel="All these stages"
        emptyMessage="Nothing to bill. A phase earns its share of the fee as it progresses."
        parts={report.phases.map(({ id, name, toBill }) => ({ id, name, size: toBill }))}
        format={money}
        onChoose={(choice) => drafting.run({ from: 'phase', projectId, ...choice })}
      />
      <FeeGaps report={report} />
      <Choices
        title="Bill hours"
        allLabel="All these hours"
        emptyMessage="There are no unbilled hours."
        parts={[...report.phases, { ...report.outside, id: null, name: 'Outside any phase' }].map(
          ({ id, name, unbilledMinutes, billed }) => ({
            id,
            name,
            size: unbilledMinutes,
            caption:
              id && billed > 0 ? `This phase has already billed ${money(billed)}` : undefined,
          }),
        )}
        format={formatDuration}
        onChoose={(choice) => drafting.run({ from: 'hours', projectId, ...choice })}
      />
    </>
  );
}
