import { PeriodPicker } from '@/components/kpis/period-picker';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Loaded } from '@/components/ui/loaded';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useBilling } from '@/hooks/finance/use-billing';
import { usePeriod } from '@/hooks/finance/use-period';
import { useGo } from '@/hooks/use-go';
import { useTask } from '@/hooks/use-task';
import { shareFile } from '@/services/media/share-file';
import { call } from '@/stores/server-calls';
import { nextInvoiceNumber } from '@domain/rules/billing';
import { formatMoney } from '@domain/rules/money';
import { countOf, joinFacts } from '@domain/rules/words';

export function BillingScreen() {
  const go = useGo();
  const { billing, load } = useBilling();
  const { standardRate, rates, ratesCurrency } = billing;
  const { unit, day } = usePeriod();
  const invoices = useTask(async () => shareFile(await call('invoicesCsv', { unit, day })));
  const payments = useTask(async () => shareFile(await call('paymentsCsv', { unit, day })));

  return (
    <Screen title="Billing and rates" backTo="management">
      <Loaded load={load} skeletonRows={2}>
        <RowGroup>
          <GroupRow
            icon="document-text-outline"
            title="Billing details"
            caption={joinFacts(
              `${billing.taxPct}% tax`,
              `${countOf(billing.termsDays, 'day')} to pay`,
              `next ${nextInvoiceNumber(billing)}`,
            )}
            onPress={() => go.to('management/billing/details')}
          />
          <GroupRow
            icon="time-outline"
            title="Hourly rates"
            caption={joinFacts(
              standardRate === null
                ? 'No standard rate'
                : `${formatMoney(standardRate, ratesCurrency)} standard`,
              countOf(Object.keys(rates).length, 'personal rate'),
            )}
            onPress={() => go.to('management/billing/rates')}
          />
          <GroupRow
            icon="color-palette-outline"
            title="Logo and colours"
            caption="Invoices take the studio's style"
            onPress={() => go.to('marketing/style')}
          />
        </RowGroup>
      </Loaded>
      <Section title="For your accountant" accent="gold">
        <Card>
          <PeriodPicker />
          <Button
            look="outline"
            icon="download-outline"
            label="Invoices as CSV"
            onPress={invoices.run}
            isBusy={invoices.isBusy}
          />
          <Button
            look="outline"
            icon="download-outline"
            label="Payments as CSV"
            onPress={payments.run}
            isBusy={payments.isBusy}
          />
        </Card>
      </Section>
    </Screen>
  );
}
