import type { ReactElement } from 'react';

import { LeadRow } from '@/components/crm/lead-row';
import { InvoiceRow } from '@/components/finance/invoice-row';
import { PagedList } from '@/components/finance/paged-list';
import { PaymentRow } from '@/components/finance/payment-row';
import { TimeEntryRow } from '@/components/hours/time-entry-row';
import { RecordList } from '@/components/layout/record-list';
import { EmptyState } from '@/components/ui/empty-state';
import type { FigureName } from '@/constants/kpi-figures';
import { usePeriod } from '@/hooks/finance/use-period';
import { useLoadState, useRecords } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { datedQuery } from '@/services/finance/page-queries';
import { findLeads } from '@domain/queries/leads';

type FigureRowsProps = { name: FigureName; header: ReactElement };

/** The records that a figure adds up, for the chosen period. */
export function FigureRows({ name, header }: FigureRowsProps) {
  const { timeZone } = useStudio().studio;
  const { range, label } = usePeriod();
  const leads = useRecords('leads');
  const leadsLoad = useLoadState('leads');
  const frame = {
    header,
    empty: (
      <EmptyState icon="stats-chart-outline" message={`Nothing counts towards this in ${label}.`} />
    ),
  };

  if (name === 'revenue')
    return (
      <PagedList
        {...frame}
        collection="invoices"
        query={datedQuery('issuedOn', range)}
        renderRow={(invoice) => <InvoiceRow invoice={invoice} shows="net" />}
      />
    );
  if (name === 'collected')
    return (
      <PagedList
        {...frame}
        collection="payments"
        query={datedQuery('paidOn', range)}
        renderRow={(payment) => <PaymentRow payment={payment} />}
      />
    );
  if (name === 'hours')
    return (
      <PagedList
        {...frame}
        collection="timeEntries"
        query={datedQuery('day', range, ['billable', '==', true])}
        renderRow={(entry) => <TimeEntryRow showsWhoAndWhen entry={entry} />}
      />
    );

  const status = name === 'conversion' ? 'converted' : undefined;
  return (
    <RecordList
      {...frame}
      records={findLeads(leads, { status, created: { ...range, timeZone } })}
      load={leadsLoad}
      renderRow={(lead) => <LeadRow lead={lead} />}
    />
  );
}
