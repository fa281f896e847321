import { FormScreen } from '@/components/layout/form-screen';
import { FormText } from '@/components/ui/form-fields';
import { Notice } from '@/components/ui/notice';
import { useMailProblem } from '@/hooks/use-mail-problem';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useStudio } from '@/hooks/use-studio';
import { runAction } from '@/stores/server-calls';
import { invoiceMailFields } from '@domain/contracts/finance';
import { coverMail, reminderMail } from '@domain/rules/invoice-mail';
import { invoiceName } from '@domain/rules/invoice-words';
import type { Invoice } from '@domain/schemas/invoice';

const MAILS = {
  'invoice.email': { title: 'Email', write: coverMail },
  'invoice.remind': { title: 'Reminder', write: reminderMail },
};
const MESSAGE_STYLE = { height: 300 };

type InvoiceMailScreenProps = { invoice: Invoice; kind: keyof typeof MAILS };

export function InvoiceMailScreen({ invoice, kind }: InvoiceMailScreenProps) {
  const { studio, me, today } = useStudio();
  const problem = useMailProblem('checkInvoiceMail');
  const { title, write } = MAILS[kind];
  const { form, editor } = useScreenForm({
    name: `invoices/${invoice.id}/${kind}`,
    schema: invoiceMailFields,
    initialValues: {
      to: invoice.buyer.email,
      ...write(invoice, { name: me.name, studioName: studio.name, today }),
    },
    backTo: `management/invoices/${invoice.id}`,
    async save(fields) {
      const proposal = await runAction(kind, { invoiceId: invoice.id, ...fields });
      return `management/mails/${proposal.id}`;
    },
  });
  const { control } = form;

  return (
    <FormScreen
      eyebrow={invoiceName(invoice)}
      title={title}
      submitLabel="Review and send"
      editor={editor}
    >
      {problem ? <Notice message={problem} /> : null}
      <FormText control={control} name="to" label="To" kind="email" />
      <FormText control={control} name="subject" label="Subject" />
      <FormText
        control={control}
        name="body"
        label="Message"
        kind="long"
        style={MESSAGE_STYLE}
        hint="The PDF is attached. Nothing is sent until you approve it."
      />
    </FormScreen>
  );
}
