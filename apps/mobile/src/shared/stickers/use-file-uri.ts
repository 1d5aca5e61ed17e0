import { useEffect, useState } from 'react';
import { useServices } from '../services';

/** A stored file's address: `undefined` while it is looked up, `null` if the file is missing. */
export function useFileUri(path: string): string | null | undefined {
  const { files } = useServices();
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    void files
      .uri(path)
      .catch(() => null)
      .then((uri) => wanted && setFound({ path, uri }));
    return () => {
      wanted = false;
    };
  }, [files, path]);
  return found?.path === path ? found.uri : undefined;
}
