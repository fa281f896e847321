import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageTitle } from '@/components/layout/page-title';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/ui/wordmark';

type CentredPageProps = {
  title: string;
  message?: string;
  children?: ReactNode;
  below?: ReactNode;
};

/** The wordmark over one card, for everything outside a studio. */
export function CentredPage({ title, message, children, below }: CentredPageProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" className="flex-1 bg-page">
      <PageTitle title={title} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow items-center justify-center p-5"
      >
        <View className="w-full max-w-md gap-6" style={{ paddingTop: top, paddingBottom: bottom }}>
          <View className="items-center">
            <Wordmark isLarge />
          </View>
          <View className="gap-4 rounded-3xl border border-hairline bg-card p-5">
            <View className="gap-1">
              <Text role="heading" variant="headline">
                {title}
              </Text>
              {message ? <Text tone="soft">{message}</Text> : null}
            </View>
            {children}
          </View>
          {below}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
