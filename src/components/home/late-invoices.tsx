import { InvoiceRow } from '@/components/finance/invoice-row';
import { Section } from '@/components/ui/section';
import { useGo } from '@/hooks/use-go';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import { unpaidQuery } from '@/services/finance/page-queries';

const SHOWN_MAX = 3;

/** For studio owners only. It reads no more invoices than it shows. */
export function LateInvoices() {
  const { today } = useStudio();
  const query = unpaidQuery({ fromDays: 1, toDays: Infinity }, today);
  const { records, hasMore } = usePagedRecords('invoices', query, SHOWN_MAX);
  const go = useGo();
  if (records.length === 0) return null;

  const seeAll = { label: 'All invoices', onPress: () => go.to('management/invoices') };
  return (
    <Section title="Late invoices" action={hasMore ? seeAll : undefined}>
      {records.map((invoice) => (
        <InvoiceRow key={invoice.id} invoice={invoice} />
      ))}
    </Section>
  );
}
