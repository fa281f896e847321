export { LeaveStudioScreen as default } from '@/screens/settings/LeaveStudioScreen';
