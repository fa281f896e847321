import isEqual from 'fast-deep-equal';

import { ProgressBar } from '@/components/ui/progress-bar';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';
import type { IconName } from '@/constants/icons';
import { useGo } from '@/hooks/use-go';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useRecords } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { conversationsOf } from '@/services/assistant/conversations-query';
import { call } from '@/stores/server-calls';
import { DEFAULT_STYLE_PROFILE } from '@domain/schemas/style-profile';

type Step = [title: string, icon: IconName, route: string, isDone: boolean];

function useSteps(): Step[] {
  const { studio, me } = useStudio();
  const leads = useRecords('leads');
  const contacts = useRecords('contacts');
  const projects = useRecords('projects');
  const members = useRecords('members');
  const invites = usePagedRecords('invites', {}, 1).records;
  const conversations = usePagedRecords('conversations', conversationsOf(me.id), 1).records;
  const hasInvited = members.length > 1 || invites.length > 0;
  const hasStyle = !isEqual(studio.styleProfile, DEFAULT_STYLE_PROFILE);

  return [
    ['Import your contacts', 'cloud-upload-outline', 'crm/import', contacts.length > 0],
    ['Add your first lead', 'flash-outline', 'crm/leads/new', leads.length > 0],
    ['Start a project', 'business-outline', 'projects/new', projects.length > 0],
    ['Invite a colleague', 'person-add-outline', 'settings/members/invite', hasInvited],
    ['Ask the assistant', 'sparkles-outline', 'assistant', conversations.length > 0],
    ["Set your studio's style", 'color-palette-outline', 'marketing/style', hasStyle],
  ];
}

function StepList() {
  const steps = useSteps();
  const go = useGo();
  const hiding = useTask(() => call('hideFirstSteps', {}));
  const doneCount = steps.filter(([, , , isDone]) => isDone).length;

  return (
    <Section
      title={`First steps · ${doneCount} of ${steps.length}`}
      action={{ label: 'Hide', onPress: hiding.run }}
    >
      <ProgressBar label="First steps done" percent={(100 * doneCount) / steps.length} />
      <RowGroup>
        {steps.map(([title, icon, route, isDone]) => (
          <GroupRow
            key={route}
            icon={icon}
            title={title}
            tone={isDone ? 'soft' : undefined}
            trailing={isDone && <Tag label="Done" accent="teal" />}
            onPress={() => go.to(route)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** A new studio's checklist, for its owners until one hides it. Otherwise it reads and draws nothing. */
export function FirstSteps() {
  const { studio, isStudioOwner } = useStudio();
  return isStudioOwner && studio.showsFirstSteps ? <StepList /> : null;
}
