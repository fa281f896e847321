import { SettingsLink } from '@/components/people/settings-link';
import { ChoiceRow } from '@/components/ui/choice-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { AUTONOMY_TEXTS } from '@/constants/autonomy';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { useVoiceOn } from '@/hooks/voice/use-voice-on';
import { updateDocument } from '@/services/records/write-record';
import { requireOnline } from '@/stores/connection-store';
import { call } from '@/stores/server-calls';

export function WorkingSettings() {
  const { studio, me, isStudioOwner } = useStudio();
  const isVoiceOn = useVoiceOn();
  const savingVoice = useTask(async (voiceOn: boolean) => {
    requireOnline();
    await updateDocument(`users/${me.id}`, { voiceOn });
  });
  const savingEdits = useTask((acceptsEdits: boolean) => call('setAcceptsEdits', { acceptsEdits }));

  return (
    <Section title="How you work">
      <RowGroup>
        {isStudioOwner && (
          <SettingsLink
            page="autonomy"
            icon="options-outline"
            title="Autonomy"
            caption={AUTONOMY_TEXTS[studio.autonomy].title}
          />
        )}
        <ChoiceRow
          kind="switch"
          icon="mic-outline"
          title="Voice"
          caption="Speak to the assistant and hear its answers."
          isOn={isVoiceOn}
          onChange={savingVoice.run}
        />
        <ChoiceRow
          kind="switch"
          icon="create-outline"
          title="Always accept colleagues' edits"
          caption="You are told of each, and can undo it. Deletes still ask."
          isOn={me.acceptsEdits}
          onChange={savingEdits.run}
        />
        <SettingsLink
          page="permissions"
          icon="shield-checkmark-outline"
          title="Permissions"
          caption="What Lintel may use on this device"
        />
      </RowGroup>
    </Section>
  );
}
