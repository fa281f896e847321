import { router } from 'expo-router';

import { CentredPage } from '@/components/layout/centred-page';
import { Button } from '@/components/ui/button';

const DEAD_ENDS = {
  notFound: {
    title: 'Page not found',
    message: 'This link does not lead anywhere in Lintel.',
    label: 'Go to Home',
    href: '/',
  },
  noAccess: {
    title: 'No access to this studio',
    message: 'Ask your studio owner for an invite',
    label: 'Your studios',
    href: '/studios',
  },
} as const;

type DeadEndScreenProps = { reason: keyof typeof DEAD_ENDS };

export function DeadEndScreen({ reason }: DeadEndScreenProps) {
  const { title, message, label, href } = DEAD_ENDS[reason];
  return (
    <CentredPage title={title} message={message}>
      <Button label={label} onPress={() => router.replace(href)} />
    </CentredPage>
  );
}
