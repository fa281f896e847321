import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionButtons } from '@/components/actions/action-buttons';
import { ActionPreview } from '@/components/actions/action-preview';
import { MailDraft } from '@/components/actions/mail-draft';
import { MailEditor } from '@/components/mail/mail-editor';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { ACCENT_OUTLINES, COLORS } from '@/constants/theme';
import { useGo } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { actionStatus } from '@/utils/action-status';
import type { CollectionName } from '@domain/collections';
import { recordRoute } from '@domain/contracts/paths';
import { formatMoment } from '@domain/rules/dates';
import { joinFacts } from '@domain/rules/words';
import type { Action } from '@domain/schemas/action';

/** Null while the target is yet to be made, or once it is gone. */
function targetRoute({
  targetType,
  targetId,
  inversePayload,
  state,
  reversible,
  external,
}: Action) {
  const change = inversePayload.find(({ id }) => id === targetId);
  const hasRun = state === 'executed';
  const exists = change
    ? change[hasRun ? 'after' : 'before'] !== null
    : hasRun || reversible || external;
  return exists ? recordRoute(targetType as CollectionName, targetId) : null;
}

type ActionCardProps = { action: Action; hidesTarget?: boolean };

/** What an action will do or did, with the buttons that the user has a right to. */
export function ActionCard({ action, hidesTarget }: ActionCardProps) {
  const { studio, me, today } = useStudio();
  const requester = useRecord('members', action.requesterId);
  const nowMs = useNow();
  const go = useGo();
  const { label, accent, icon, problem } = actionStatus(action, nowMs);
  const route = hidesTarget ? null : targetRoute(action);
  const caption = joinFacts(
    requester && requester.id !== me.id && `Asked by ${requester.name}`,
    action.state === 'proposed' && !action.reversible && 'Cannot be taken back',
  );

  const [wantsEditor, setWantsEditor] = useState(false);
  const isOwnScreen = useLocalSearchParams().id === action.id;
  const mayEdit =
    action.mail !== null &&
    action.state === 'proposed' &&
    [action.requesterId, ...action.approverIds].includes(me.id);
  const isEditing = mayEdit && wantsEditor;

  function closeEditor(actionId: string) {
    setWantsEditor(false);
    if (isOwnScreen && actionId !== action.id) go.replace(recordRoute('actions', actionId) ?? '');
  }

  return (
    <View
      role="group"
      aria-label={action.title}
      className={`gap-3 overflow-hidden rounded-2xl border bg-card p-4 pl-5 ${ACCENT_OUTLINES[accent]}`}
    >
      <View className="absolute inset-y-0 left-0 w-1" style={{ backgroundColor: COLORS[accent] }} />
      <View className="flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="eyebrow" tone={accent} className="shrink">
            {label}
          </Text>
          <Text variant="caption">{formatMoment(studio.timeZone, action.createdAt, today)}</Text>
        </View>
        <View className="-my-3 flex-row">
          {mayEdit && !isEditing && (
            <IconButton
              icon="create-outline"
              label="Edit email"
              tone="soft"
              onPress={() => setWantsEditor(true)}
            />
          )}
          {route ? (
            <IconButton
              icon="open-outline"
              label="Open record"
              tone="soft"
              onPress={() => go.to(route)}
            />
          ) : null}
        </View>
      </View>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} accent={accent} />
        <View className="flex-1">
          <Text variant="title">{action.title}</Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
      </View>
      <ActionPreview rows={action.preview} />
      {isEditing && action.mail ? (
        <MailEditor actionId={action.id} mail={action.mail} onClose={closeEditor} />
      ) : (
        <>
          {action.mail && <MailDraft mail={action.mail} />}
          {problem ? <Text tone="red">{problem}</Text> : null}
          <ActionButtons action={action} nowMs={nowMs} />
        </>
      )}
    </View>
  );
}
