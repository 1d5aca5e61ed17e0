import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Covered } from '../../shared/layout/covered';
import { ConcealedContext } from '../../shared/lock/use-is-app-showing';
import { LockScreen } from './lock-screen';
import { useLock } from './use-lock';

/** Mounts the app once it is first unlocked. After that it only hides it, so no edit is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { locked, concealed, unlock } = useLock();
  const [everOpened, setEverOpened] = useState(!locked);
  if (!locked && !everOpened) setEverOpened(true);

  return (
    <>
      <View collapsable={false} style={[styles.app, concealed && styles.concealed]}>
        <ConcealedContext value={concealed}>
          <Covered when={concealed}>{everOpened && children}</Covered>
        </ConcealedContext>
      </View>
      {concealed && <LockScreen locked={locked} onUnlock={() => void unlock()} />}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, zIndex: 0 },
  concealed: { opacity: 0, pointerEvents: 'none' },
});
