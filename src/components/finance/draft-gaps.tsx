import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useBilling } from '@/hooks/finance/use-billing';
import { useGo } from '@/hooks/use-go';
import { useTask } from '@/hooks/use-task';
import { runAction } from '@/stores/server-calls';
import { draftFields, type Invoice } from '@domain/schemas/invoice';

type DraftGapsProps = { invoice: Invoice };

/** What a draft lacks, each with the way to put it right, since issuing is final. */
export function DraftGaps({ invoice }: DraftGapsProps) {
  const { billing, hasDetails, load } = useBilling();
  const go = useGo();
  const { taxPct } = billing;
  const taxing = useTask(() =>
    runAction('invoice.change', {
      ...draftFields.parse(invoice),
      invoiceId: invoice.id,
      lines: invoice.lines.map((line) => ({ ...line, taxPct })),
    }),
  );
  if (!load.isLoaded) return null;

  return (
    <>
      {!hasDetails && (
        <Notice accent="gold" message="Invoices do not show your address or bank details yet.">
          <Button
            look="outline"
            label="Add billing details"
            onPress={() => go.to('management/billing/details')}
          />
        </Notice>
      )}
      {taxPct > 0 && invoice.lines.every((line) => line.taxPct === 0) && (
        <Notice accent="gold" message={`This draft charges no tax. Your usual rate is ${taxPct}%.`}>
          <Button
            look="outline"
            label={`Add ${taxPct}% tax`}
            onPress={taxing.run}
            isBusy={taxing.isBusy}
          />
        </Notice>
      )}
    </>
  );
}
