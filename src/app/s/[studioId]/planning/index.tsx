export { PlanningScreen as default } from '@/screens/planning/PlanningScreen';
