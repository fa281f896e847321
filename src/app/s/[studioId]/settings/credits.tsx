export { CreditsScreen as default } from '@/screens/settings/CreditsScreen';
