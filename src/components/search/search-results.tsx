import { ContactRow } from '@/components/crm/contact-row';
import { DealRow } from '@/components/crm/deal-row';
import { LeadRow } from '@/components/crm/lead-row';
import { DeadlineRow } from '@/components/planning/deadline-row';
import { DocumentRow } from '@/components/projects/document-row';
import { ProjectRow } from '@/components/projects/project-row';
import { RecentResults } from '@/components/search/recent-results';
import { ResultGroup } from '@/components/search/result-group';
import { EmptyLine } from '@/components/ui/empty-line';
import { useRecords } from '@/hooks/use-records';
import { findContacts } from '@domain/queries/contacts';
import { findDeadlines } from '@domain/queries/deadlines';
import { findDeals } from '@domain/queries/deals';
import { findDocuments } from '@domain/queries/documents';
import { findLeads } from '@domain/queries/leads';
import { findProjects } from '@domain/queries/projects';

type SearchResultsProps = { search: string };

export function SearchResults({ search }: SearchResultsProps) {
  const allContacts = useRecords('contacts');
  const projects = findProjects(useRecords('projects'), { search });
  const contacts = findContacts(allContacts, { search });
  const leads = findLeads(useRecords('leads'), { search });
  const deals = findDeals(useRecords('deals'), { search }, allContacts);
  const deadlines = findDeadlines(useRecords('deadlines'), { search }).sort(
    (a, b) => Number(a.done) - Number(b.done),
  );
  const documents = findDocuments(useRecords('documents'), { search });
  const isEmpty = [projects, contacts, leads, deals, deadlines, documents].every(
    ({ length }) => length === 0,
  );

  return (
    <>
      <ResultGroup
        collection="projects"
        records={projects}
        renderRow={(project) => <ProjectRow project={project} />}
      />
      <ResultGroup
        collection="contacts"
        records={contacts}
        renderRow={(contact) => <ContactRow contact={contact} />}
      />
      <ResultGroup
        collection="leads"
        records={leads}
        renderRow={(lead) => <LeadRow lead={lead} />}
      />
      <ResultGroup
        collection="deals"
        records={deals}
        renderRow={(deal) => <DealRow deal={deal} />}
      />
      <ResultGroup
        collection="deadlines"
        records={deadlines}
        renderRow={(deadline) => <DeadlineRow deadline={deadline} />}
      />
      <ResultGroup
        collection="documents"
        records={documents}
        renderRow={(document) => <DocumentRow document={document} />}
      />
      <RecentResults
        search={search}
        empty={
          isEmpty && <EmptyLine icon="search-outline" message="Nothing matches that search." />
        }
      />
    </>
  );
}
