import type { Analytics, ErrorName, EventName } from '@stickleaf/types';

export interface RecordingAnalytics extends Analytics {
  /** The arguments of each call, in order. */
  calls: ([EventName, number] | [ErrorName])[];
}

export function createRecordingAnalytics(): RecordingAnalytics {
  const calls: RecordingAnalytics['calls'] = [];
  return {
    calls,
    track: (...call) => void calls.push(call),
    trackError: async (...call) => void calls.push(call),
  };
}
