import { ASSISTANT_COURSE } from '@/constants/academy/assistant-course';
import { FEES_COURSE } from '@/constants/academy/fees-course';
import { PHOTO_COURSE } from '@/constants/academy/photo-course';
import type { IconName } from '@/constants/icons';
import type { Accent } from '@/constants/theme';
import type { Course } from '@domain/schemas/academy';

export type ListedCourse = Course & { icon: IconName; accent: Accent };

export const COURSES: ListedCourse[] = [
  { ...ASSISTANT_COURSE, icon: 'sparkles-outline', accent: 'lavender' },
  { ...FEES_COURSE, icon: 'calculator-outline', accent: 'gold' },
  { ...PHOTO_COURSE, icon: 'camera-outline', accent: 'sky' },
];
