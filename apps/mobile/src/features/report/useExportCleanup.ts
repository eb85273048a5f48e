import { useEffect } from 'react';

import { useServices } from '../../lib/services';

/** Deletes earlier exports at launch. A receiving app may read one after the share sheet closes. */
export function useExportCleanup(): void {
  const { fileExports, crashLogger } = useServices();
  useEffect(() => {
    fileExports
      .deleteFiles()
      .catch((error: unknown) => crashLogger.recordError('export_failed', error));
  }, [crashLogger, fileExports]);
}
