export { CrmIndexScreen as default } from '@/screens/crm/CrmIndexScreen';
