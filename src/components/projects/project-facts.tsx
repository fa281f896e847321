import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { joinFacts } from '@domain/rules/words';
import type { Project } from '@domain/schemas/projects';

type ProjectFactsProps = { project: Project };

export function ProjectFacts({ project }: ProjectFactsProps) {
  const client = useRecord('contacts', project.clientId);
  const deal = useRecord('deals', project.dealId);
  const go = useGo();

  return (
    <RowGroup>
      <GroupRow
        icon="person-outline"
        label="Client"
        title={client ? joinFacts(client.name, client.company) : 'No client'}
        onPress={client && (() => go.toRecord('contacts', client.id))}
      />
      {project.siteAddress ? (
        <GroupRow icon="location-outline" label="Site address" title={project.siteAddress} />
      ) : null}
      {deal && (
        <GroupRow
          icon="briefcase-outline"
          label="Deal"
          title={deal.title}
          onPress={() => go.toRecord('deals', deal.id)}
        />
      )}
    </RowGroup>
  );
}
