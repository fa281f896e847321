import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { INVOICE_LOOKS } from '@/constants/finance';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { invoiceTiming } from '@/utils/invoice-timing';
import { formatDay } from '@domain/rules/dates';
import { balanceOf, invoiceState } from '@domain/rules/invoice-state';
import { formatPartyDetails, STATE_LABELS } from '@domain/rules/invoice-words';
import { formatMoney } from '@domain/rules/money';
import { joinFacts } from '@domain/rules/words';
import type { Invoice } from '@domain/schemas/invoice';

type InvoiceSummaryProps = { invoice: Invoice };

export function InvoiceSummary({ invoice }: InvoiceSummaryProps) {
  const { today } = useStudio();
  const project = useRecord('projects', invoice.projectId);
  const go = useGo();
  const { buyer, corrects, dueAt, amount, currency } = invoice;
  const state = invoiceState(invoice, today);
  const { accent } = INVOICE_LOOKS[state];
  const balance = balanceOf(invoice);
  const date = invoice.issuedOn ?? invoice.datedOn;

  return (
    <>
      <Card role="group" aria-label="Summary">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Tag label={STATE_LABELS[state]} accent={accent} />
          {balance > 0 && (
            <Text variant="label" tone={accent}>
              {invoiceTiming(invoice, today)}
            </Text>
          )}
        </View>
        <View className="gap-0.5">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="figure">{formatMoney(Math.abs(balance) || amount, currency)}</Text>
            {balance > 0 && balance < amount && (
              <Text tone="soft">left of {formatMoney(amount, currency)}</Text>
            )}
          </View>
          <Text variant="caption">
            {joinFacts(
              date ? `Dated ${formatDay(date)}` : 'Dated and numbered when issued',
              dueAt && `Due ${formatDay(dueAt)}`,
            )}
          </Text>
        </View>
      </Card>
      <RowGroup>
        <GroupRow
          icon="person-outline"
          label="Bill to"
          title={buyer.name || 'Nobody yet'}
          caption={formatPartyDetails(buyer)}
        />
        {project && (
          <GroupRow
            icon="business-outline"
            label="Project"
            title={project.name}
            onPress={() => go.toRecord('fees', project.id)}
          />
        )}
        {corrects && (
          <GroupRow
            icon="receipt-outline"
            label="Corrects"
            title={`Invoice ${corrects.number}`}
            onPress={() => go.toRecord('invoices', corrects.id)}
          />
        )}
      </RowGroup>
    </>
  );
}
