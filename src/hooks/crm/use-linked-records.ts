import { useRecords } from '@/hooks/use-records';
import { findDeals } from '@domain/queries/deals';
import { findLeads } from '@domain/queries/leads';
import { findProjects } from '@domain/queries/projects';
import { describeUnlinking } from '@domain/rules/crm';

type Target = { contactId?: string | null; dealId?: string | null };

/** The records that point at a contact or a deal, and what deleting it would do to them. */
export function useLinkedRecords({ contactId, dealId }: Target) {
  const isLinked = (toContact: string | null, toDeal: string | null) =>
    (toContact !== null && toContact === contactId) || (toDeal !== null && toDeal === dealId);

  const allLeads = useRecords('leads');
  const allDeals = useRecords('deals');
  const allProjects = useRecords('projects');
  const leads = findLeads(
    allLeads.filter((lead) => isLinked(lead.contactId, lead.dealId)),
    {},
  );
  const deals = findDeals(
    allDeals.filter((deal) => isLinked(deal.contactId, null)),
    {},
  );
  const projects = findProjects(
    allProjects.filter((project) => isLinked(project.clientId, project.dealId)),
    {},
  );

  const consequence = describeUnlinking({
    deal: deals.map(({ title }) => title),
    project: projects.map(({ name }) => name),
    lead: leads.map(({ name }) => name),
  });
  return { leads, deals, projects, consequence };
}
