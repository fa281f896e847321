import { InvoiceRow } from '@/components/finance/invoice-row';
import { PagedList } from '@/components/finance/paged-list';
import { Screen } from '@/components/layout/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useStudio } from '@/hooks/use-studio';
import { unpaidQuery } from '@/services/finance/page-queries';
import type { AgeBand } from '@domain/queries/invoices';

type UnpaidScreenProps = { band: AgeBand };

export function UnpaidScreen({ band }: UnpaidScreenProps) {
  const { today } = useStudio();
  return (
    <Screen eyebrow="Unpaid invoices" title={band.label} backTo="management" scrolls={false}>
      <PagedList
        collection="invoices"
        query={unpaidQuery(band, today)}
        renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
        empty={
          <EmptyState icon="checkmark-done-outline" message="No unpaid invoice is this age." />
        }
      />
    </Screen>
  );
}
