import { useRouteId } from '@/hooks/use-route-id';
import { CourseScreen } from '@/screens/academy/CourseScreen';

export default function CourseRoute() {
  return <CourseScreen id={useRouteId()} />;
}
