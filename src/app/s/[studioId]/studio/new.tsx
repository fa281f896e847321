import { useLocalSearchParams } from 'expo-router';

import { deferredScreen } from '@/screens/system/deferred-screen';
import { JOB_KINDS } from '@domain/schemas/visuals';

const JobFormScreen = deferredScreen('JobFormScreen');

export default function NewJobRoute() {
  const { kind, projectId, from } = useLocalSearchParams<{
    kind?: string;
    projectId?: string;
    from?: string;
  }>();
  return (
    <JobFormScreen
      kind={JOB_KINDS.find((known) => known === kind)}
      projectId={projectId}
      fromId={from}
    />
  );
}
