import { ContactRow } from '@/components/crm/contact-row';
import { DealRow } from '@/components/crm/deal-row';
import { LeadRow } from '@/components/crm/lead-row';
import { ProjectRow } from '@/components/projects/project-row';
import { Section } from '@/components/ui/section';
import type { Contact, Deal, Lead } from '@domain/schemas/crm';
import type { Project } from '@domain/schemas/projects';

type LinkedRecordsProps = {
  contact?: Contact;
  deals?: readonly Deal[];
  projects: readonly Project[];
  leads?: readonly Lead[];
};

export function LinkedRecords({ contact, deals = [], projects, leads = [] }: LinkedRecordsProps) {
  const rowsByTitle = {
    Contact: contact ? [<ContactRow key={contact.id} contact={contact} />] : [],
    Deals: deals.map((deal) => <DealRow key={deal.id} deal={deal} />),
    Projects: projects.map((project) => <ProjectRow key={project.id} project={project} />),
    'Came in as': leads.map((lead) => <LeadRow key={lead.id} lead={lead} />),
  };

  return Object.entries(rowsByTitle)
    .filter(([, rows]) => rows.length > 0)
    .map(([title, rows]) => (
      <Section key={title} title={title}>
        {rows}
      </Section>
    ));
}
