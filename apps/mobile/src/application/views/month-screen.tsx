import type { ReactNode } from 'react';
import { ViewFrame } from './view-frame';

export function MonthScreen(): ReactNode {
  return <ViewFrame view="month" label="" title="Month" children={null} />;
}
