import { DeadEndScreen } from '@/screens/system/DeadEndScreen';

export default function NotFoundRoute() {
  return <DeadEndScreen reason="notFound" />;
}
