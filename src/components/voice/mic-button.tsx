import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { COLORS } from '@/constants/theme';
import { useHoldToTalk } from '@/hooks/voice/use-hold-to-talk';
import { useVoiceOn } from '@/hooks/voice/use-voice-on';
import type { SendTranscript } from '@/stores/voice/capture-store';
import { classNames } from '@/utils/class-names';

const GLOW = { boxShadow: `0 6px 24px ${COLORS.lavender}59` };

const LOOKS = {
  plain: { frame: 'size-11', tone: 'lavender', iconPx: 22, style: undefined },
  floating: { frame: 'size-16 bg-lavender', tone: 'onBright', iconPx: 28, style: GLOW },
  large: { frame: 'size-20 bg-lavender', tone: 'onBright', iconPx: 34, style: GLOW },
} as const;

type MicButtonProps = {
  look: keyof typeof LOOKS;
  label: string;
  onSend: SendTranscript;
  isDisabled?: boolean;
};

export function MicButton({ look, label, onSend, isDisabled }: MicButtonProps) {
  const { holdHandlers, startHandsFree } = useHoldToTalk(onSend);
  const isVoiceOn = useVoiceOn();
  if (!isVoiceOn) return null;

  const { frame, tone, iconPx, style } = LOOKS[look];
  return (
    <View {...(!isDisabled && holdHandlers)} className="web:touch-none web:select-none">
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint="Records until you choose Done"
        disabled={isDisabled}
        onPress={startHandsFree}
        style={style}
        className={classNames(
          'items-center justify-center rounded-full active:opacity-70',
          frame,
          isDisabled && 'opacity-40',
        )}
      >
        <Icon name="mic" tone={tone} size={iconPx} />
      </Pressable>
    </View>
  );
}
