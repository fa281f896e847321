import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useTask } from '@/hooks/use-task';
import { socialProviders } from '@/services/auth/social-providers';
import type { SocialSignIn } from '@/services/auth/social-sign-in';
import { signInWithProvider } from '@/stores/session-store';
import { sentenceCase } from '@domain/rules/words';

type SocialButtonProps = { social: SocialSignIn };

function SocialButton({ social }: SocialButtonProps) {
  const signingIn = useTask(() => signInWithProvider(social));
  return (
    <Button
      look="outline"
      icon={`logo-${social.provider}`}
      label={`Continue with ${sentenceCase(social.provider)}`}
      onPress={signingIn.run}
      isBusy={signingIn.isBusy}
    />
  );
}

/** Google and Apple, each only where it is configured. */
export function SocialButtons() {
  const providers = socialProviders();
  if (providers.length === 0) return null;
  return (
    <View className="gap-2">
      <View className="mb-1 flex-row items-center gap-3">
        <View className="h-px flex-1 bg-hairline" />
        <Text variant="eyebrow">or</Text>
        <View className="h-px flex-1 bg-hairline" />
      </View>
      {providers.map((social) => (
        <SocialButton key={social.provider} social={social} />
      ))}
    </View>
  );
}
