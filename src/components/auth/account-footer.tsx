import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useTask } from '@/hooks/use-task';
import { signOut, useSessionStore } from '@/stores/session-store';

/** Who is signed in, and the ways out, for someone who has no studio's Settings to go to. */
export function AccountFooter() {
  const email = useSessionStore((state) => state.account?.email);
  const leaving = useTask(signOut);

  return (
    <View className="items-center">
      <Text variant="caption" className="max-w-full text-center">
        Signed in as {email}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        <Button look="text" label="Sign out" onPress={leaving.run} isBusy={leaving.isBusy} />
        <Button look="text" label="Delete account" onPress={() => router.push('/delete-account')} />
      </View>
    </View>
  );
}
