import isEqual from 'fast-deep-equal';

import { ProgressBar } from '@/components/ui/progress-bar';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { IconName } from '@/constants/icons';
import { useBilling } from '@/hooks/finance/use-billing';
import { useGo } from '@/hooks/use-go';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useLoadState, useRecords } from '@/hooks/use-records';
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
  const { hasDetails } = useBilling();
  const hasInvited = members.length > 1 || invites.length > 0;
  const hasStyle = !isEqual(studio.styleProfile, DEFAULT_STYLE_PROFILE);

  return [
    ['Import your contacts', 'cloud-upload-outline', 'crm/import', contacts.length > 0],
    ['Add your first lead', 'flash-outline', 'crm/leads/new', leads.length > 0],
    ['Start a project', 'business-outline', 'projects/new', projects.length > 0],
    ['Invite a colleague', 'person-add-outline', 'settings/members/invite', hasInvited],
    ['Ask the assistant', 'sparkles-outline', 'assistant/new', conversations.length > 0],
    ["Set your studio's style", 'color-palette-outline', 'marketing/style', hasStyle],
    ['Set up invoicing', 'receipt-outline', 'management/billing/details', hasDetails],
  ];
}

function StepList() {
  const steps = useSteps();
  const go = useGo();
  const hiding = useTask(() => call('hideFirstSteps', {}));
  const remaining = steps.filter(([, , , isDone]) => !isDone);
  const doneCount = steps.length - remaining.length;
  const loads = [useLoadState('leads'), useLoadState('contacts'), useLoadState('projects')];
  if (!loads.every(({ isLoaded }) => isLoaded)) return null;

  return (
    <Section
      title={`First steps · ${doneCount} of ${steps.length}`}
      action={{ label: 'Hide', onPress: hiding.run }}
    >
      <ProgressBar label="First steps done" percent={(100 * doneCount) / steps.length} />
      <RowGroup>
        {remaining.length === 0 && (
          <GroupRow icon="checkmark-circle-outline" tone="teal" title="Your studio is set up" />
        )}
        {remaining.map(([title, icon, route]) => (
          <GroupRow
            key={route}
            icon={icon}
            title={title}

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
