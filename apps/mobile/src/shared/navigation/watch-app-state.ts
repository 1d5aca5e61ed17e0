import { AppState, type AppStateStatus } from 'react-native';

export function watchAppState(onChange: (status: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
