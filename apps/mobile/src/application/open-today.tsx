import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../shared/journal/use-journal';
import { viewPath } from './views/views';

export function OpenToday(): ReactNode {
  return <Redirect href={viewPath('day', useToday())} />;
}
