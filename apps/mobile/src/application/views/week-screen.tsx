import type { ReactNode } from 'react';
import { ViewFrame } from './view-frame';

export function WeekScreen(): ReactNode {
  return <ViewFrame view="week" label="" title="Week" children={null} />;
}
