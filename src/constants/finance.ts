import type { IconName } from '@/constants/icons';
import type { Accent } from '@/constants/theme';
import type { InvoiceState } from '@domain/rules/invoice-state';

export const INVOICE_LOOKS: Record<InvoiceState, { accent: Accent; icon: IconName }> = {
  draft: { accent: 'soft', icon: 'create-outline' },
  sent: { accent: 'gold', icon: 'receipt-outline' },
  overdue: { accent: 'red', icon: 'alert-circle-outline' },
  paid: { accent: 'teal', icon: 'checkmark-circle-outline' },
  credited: { accent: 'soft', icon: 'close-circle-outline' },
  refund_due: { accent: 'sky', icon: 'return-down-back-outline' },
  credit_note: { accent: 'sky', icon: 'arrow-undo-outline' },
};

/** The decimal keypad has no minus and no colon. */
export const PUNCTUATION_KEYPAD = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
