import type { z } from 'zod';

import { COLLECTIONS } from '@domain/collections';
import type { crmActions } from '@domain/contracts/crm';
import { Refusal } from '@domain/contracts/errors';
import { matchContact } from '@domain/rules/same-person';
import type { ContactFields, DealFields, Lead } from '@domain/schemas/crm';
import { creation, edit } from '@server/services/actions/changes';
import type { Plan, PlanContext } from '@server/services/actions/kind';
import { listRecords, requireRecord } from '@server/services/store/records';

type Conversion = z.output<(typeof crmActions)['lead.convert']>;

async function findKnownContact(context: PlanContext, lead: Lead, contactId: string | null) {
  if (contactId) return requireRecord(context, 'contacts', contactId);

  const field = lead.email ? 'email' : 'name';
  const candidates = await listRecords(context, 'contacts', (query) =>
    query.where(field, '==', lead[field]),
  );
  return matchContact(candidates, lead);
}

/** One contact, made or matched, and one deal. What is made belongs to the lead's owner. */
export async function planConversion(context: PlanContext, payload: Conversion): Promise<Plan> {
  const lead = await requireRecord(context, 'leads', payload.id);
  if (lead.dealId) throw new Refusal('already-exists', `${lead.name} is already converted.`);

  const { name, email, phone, notes, ownerId } = lead;
  const known = await findKnownContact(context, lead, payload.contactId ?? lead.contactId);
  const contactId = known?.id ?? `${context.actionId}-contact`;
  const dealId = `${context.actionId}-deal`;

  const contact: ContactFields = {
    ...COLLECTIONS.contacts.editable.blank(),
    name,
    email,
    phone,
    notes,
    ...payload.contact,
  };
  const deal: DealFields = {
    ...COLLECTIONS.deals.editable.blank(context.studio),
    title: name,
    contactId,
    ...payload.deal,
  };

  return {
    title: `Convert lead ${name}`,
    target: { collection: 'leads', id: lead.id },
    changes: [
      ...(known ? [] : [creation(context, 'contacts', contactId, { ...contact, ownerId })]),
      creation(context, 'deals', dealId, { ...deal, ownerId }),
      edit('leads', lead, { status: 'converted', contactId, dealId }),
    ],
  };
}
