import type { ReactNode } from 'react';
import { ViewFrame } from './view-frame';

export function TimelineScreen(): ReactNode {
  return <ViewFrame view="timeline" label="" title="Timeline" children={null} />;
}
