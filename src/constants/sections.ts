import type { IconName } from '@/constants/icons';

type Section = {
  /** The first part of the path after the studio. */
  route: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  /** A tab on every size. The others are in the side rail, and on a phone's Home. */
  isTab?: boolean;
  ownersOnly?: boolean;
};

export const SECTIONS: Section[] = [
  { route: '', label: 'Home', icon: 'home-outline', activeIcon: 'home', isTab: true },
  {
    route: 'assistant',
    label: 'Assistant',
    icon: 'sparkles-outline',
    activeIcon: 'sparkles',
    isTab: true,
  },
  { route: 'crm', label: 'CRM', icon: 'people-outline', activeIcon: 'people', isTab: true },
  {
    route: 'projects',
    label: 'Projects',
    icon: 'business-outline',
    activeIcon: 'business',
    isTab: true,
  },
  { route: 'studio', label: 'Studio', icon: 'images-outline', activeIcon: 'images', isTab: true },
  { route: 'planning', label: 'Planning', icon: 'calendar-outline', activeIcon: 'calendar' },
  { route: 'hours', label: 'My hours', icon: 'time-outline', activeIcon: 'time' },
  {
    route: 'management',
    label: 'Management',
    icon: 'stats-chart-outline',
    activeIcon: 'stats-chart',
    ownersOnly: true,
  },
  { route: 'academy', label: 'Academy', icon: 'school-outline', activeIcon: 'school' },
  {
    route: 'notifications',
    label: 'Notifications',
    icon: 'notifications-outline',
    activeIcon: 'notifications',
  },
  { route: 'settings', label: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
];

/** Routes that light up another section's tab. */
export const PARENT_SECTIONS: Record<string, string> = { marketing: 'studio' };
