export { StudioDetailsScreen as default } from '@/screens/settings/StudioDetailsScreen';
