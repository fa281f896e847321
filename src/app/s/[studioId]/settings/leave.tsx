import { deferredScreen } from '@/screens/system/deferred-screen';

export default deferredScreen('LeaveStudioScreen');
