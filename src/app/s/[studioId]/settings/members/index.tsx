export { MembersScreen as default } from '@/screens/settings/MembersScreen';
