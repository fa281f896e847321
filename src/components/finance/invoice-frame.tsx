import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InvoiceLines } from '@/components/finance/invoice-lines';
import { InvoiceSummary } from '@/components/finance/invoice-summary';
import { Screen } from '@/components/layout/screen';
import { WaitingChanges } from '@/components/records/waiting-changes';
import { IconButton } from '@/components/ui/icon-button';
import { useTask } from '@/hooks/use-task';
import { shareFile } from '@/services/media/share-file';
import { call } from '@/stores/server-calls';
import { invoiceName } from '@domain/rules/invoice-words';
import { sentenceCase } from '@domain/rules/words';
import type { Invoice } from '@domain/schemas/invoice';

type InvoiceFrameProps = {
  invoice: Invoice;
  buttons: ReactNode;
  notice?: ReactNode;
  children: ReactNode;
};

/** What the screens of a draft and of an issued invoice share. */
export function InvoiceFrame({ invoice, buttons, notice, children }: InvoiceFrameProps) {
  const sharing = useTask(async () =>
    shareFile(await call('invoicePdf', { invoiceId: invoice.id })),
  );

  return (
    <Screen
      eyebrow={invoice.buyer.name}
      title={sentenceCase(invoiceName(invoice))}
      backTo="management"
      actions={
        <IconButton
          icon="download-outline"
          label="Download or share PDF"
          isDisabled={sharing.isBusy}
          onPress={sharing.run}
        />
      }
      footer={<View className="flex-row gap-3">{buttons}</View>}
    >
      {notice}
      <WaitingChanges recordId={invoice.id} />
      <InvoiceSummary invoice={invoice} />
      <InvoiceLines invoice={invoice} />
      {children}
    </Screen>
  );
}
