import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { inSystemFlow } from '../../shared/navigation/system-flows';
import { useIsAppInFront } from '../../shared/navigation/use-is-app-in-front';

/** Asks for the camera once, and looks again whenever the user comes back from Settings. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const [permission, request, check] = useCameraPermissions({ get: false });
  const [asked, setAsked] = useState(false);
  const inFront = useIsAppInFront();

  useEffect(() => {
    async function ask(): Promise<void> {
      if (!(await check()).granted) await inSystemFlow(request);
    }
    const settle = (): void => setAsked(true);
    ask().then(settle, settle);
  }, [check, request]);

  const denied = asked && !permission?.granted;
  useEffect(() => {
    if (denied && inFront) void check();
  }, [check, denied, inFront]);

  if (permission?.granted) return 'granted';
  return denied ? 'denied' : 'asking';
}
