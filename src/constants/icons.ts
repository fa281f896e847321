import type Ionicons from '@react-native-vector-icons/ionicons';
import type { ComponentProps } from 'react';

export type IconName = ComponentProps<typeof Ionicons>['name'];
