import type { ReactNode } from 'react';
import { ViewFrame } from '../views/view-frame';

export function DayScreen(): ReactNode {
  return <ViewFrame view="day" label="" title="Day" children={null} />;
}
