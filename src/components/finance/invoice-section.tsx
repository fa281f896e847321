import { InvoiceRow } from '@/components/finance/invoice-row';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { usePagedRecords } from '@/hooks/use-paged-records';

const PAGE_SIZE = 10;

type InvoiceSectionProps = { title: string; field: 'projectId' | 'corrects.id'; id: string };

/** The invoices that point at a record, inside its page. Nothing where there are none. */
export function InvoiceSection({ title, field, id }: InvoiceSectionProps) {
  const { records, hasMore, loadMore } = usePagedRecords(
    'invoices',
    { where: [[field, '==', id]] },
    PAGE_SIZE,
  );
  if (records.length === 0) return null;

  return (
    <Section title={title} accent="gold">
      {records.map((invoice) => (
        <InvoiceRow key={invoice.id} invoice={invoice} />
      ))}
      {hasMore && <Button look="text" label="Show earlier ones" onPress={loadMore} />}
    </Section>
  );
}
