import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CentredPage } from '@/components/layout/centred-page';
import { Notice } from '@/components/ui/notice';

type MissingSettingsScreenProps = { names: string[] };

export function MissingSettingsScreen({ names }: MissingSettingsScreenProps) {
  return (
    <SafeAreaProvider>
      <CentredPage
        title="Lintel is not set up"
        message="This build lacks the settings below. Whoever runs it must set them and build it again."
      >
        <Notice message={names.join('\n')} />
      </CentredPage>
    </SafeAreaProvider>
  );
}
