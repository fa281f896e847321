import { useLiveRecord } from '@/hooks/use-live-record';
import { useStudio } from '@/hooks/use-studio';
import { defaultBilling } from '@domain/rules/billing';
import { type Billing, BILLING_ID } from '@domain/schemas/billing';

export function useBilling() {
  const { studio } = useStudio();
  const { record, load } = useLiveRecord('billing', BILLING_ID);
  const billing: Billing = record ?? defaultBilling(studio);
  const hasDetails = Boolean(billing.seller.address || billing.seller.bankDetails);
  return { billing, hasDetails, savedAt: record?.updatedAt, load };
}
