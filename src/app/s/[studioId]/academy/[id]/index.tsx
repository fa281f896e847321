import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const CourseScreen = deferredScreen('CourseScreen');

export default function CourseRoute() {
  return <CourseScreen id={useRouteId()} />;
}
