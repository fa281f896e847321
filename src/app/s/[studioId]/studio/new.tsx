import { useLocalSearchParams } from 'expo-router';

import { JobFormScreen } from '@/screens/visuals/JobFormScreen';
import { JOB_KINDS } from '@domain/schemas/visuals';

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
