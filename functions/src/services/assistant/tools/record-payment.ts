import { z } from 'zod';

import { Refusal } from '@domain/contracts/errors';
import { balanceOf } from '@domain/rules/invoice-state';
import { formatMoney, toMinor } from '@domain/rules/money';
import { joinFacts } from '@domain/rules/words';
import { invoiceFilter, selectInvoices } from '@server/services/assistant/records/invoices';
import { requestActions } from '@server/services/assistant/tools/request-actions';
import { dayInput, defineTool } from '@server/services/assistant/tools/tool';
import { bullets, linkTo, paragraphs } from '@server/services/assistant/wording/markdown';

const CHOICES_MAX = 6;

export const recordPayment = defineTool({
  description: 'Record a payment on one unpaid invoice: its whole balance, today, unless given.',
  access: 'finance',
  effect: 'changes',
  input: invoiceFilter.extend({ amount: z.number().optional(), paidOn: dayInput.optional() }),
  async run(turn, { amount, paidOn, ...filter }) {
    const { invoices } = await selectInvoices(turn, 'unpaid', filter);
    const [invoice] = invoices;
    if (!invoice) throw new Refusal('not-found', 'I cannot find an unpaid invoice like that.');

    if (invoices.length > 1) {
      const request = `Record a payment${amount ? ` of ${amount}` : ''}${paidOn ? ` on ${paidOn}` : ''}`;
      const lines = bullets(invoices, (one) =>
        joinFacts(linkTo(turn, 'invoices', one), formatMoney(balanceOf(one), one.currency)),
      );
      return {
        text: paragraphs('Which invoice is the payment for?', lines),
        choices: invoices
          .slice(0, CHOICES_MAX)
          .map(({ number }) => `${request} for invoice ${number}`),
      };
    }

    const minor = amount === undefined ? undefined : toMinor(amount, invoice.currency);
    return requestActions(turn, 'payment.record', 'invoices', [
      {
        payload: { invoiceId: invoice.id, amount: minor, paidOn },
        done: () =>
          `I recorded a payment of ${formatMoney(minor ?? balanceOf(invoice), invoice.currency)} on ${linkTo(turn, 'invoices', invoice)}.`,
      },
    ]);
  },
});
