import { useEffect, useState } from 'react';
import { useServices } from '../services';

/** A stored file's address, or its spare's: `undefined` at first, `null` if neither is there. */
export function useFileUri(path: string, sparePath: string): string | null | undefined {
  const { files } = useServices();
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    void files
      .uri(path)
      .then((uri) => uri ?? files.uri(sparePath))
      .catch(() => null)
      .then((uri) => wanted && setFound({ path, uri }));
    return () => {
      wanted = false;
    };
  }, [files, path, sparePath]);
  return found?.path === path ? found.uri : undefined;
}
