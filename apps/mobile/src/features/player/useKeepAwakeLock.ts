import { useEffect } from 'react';

import { useServices } from '../../lib/services';

export function useKeepAwakeLock(isActive: boolean): void {
  const { keepAwake, crashLogger } = useServices();

  useEffect(() => {
    if (!isActive) return;
    const recordError = (error: unknown) => crashLogger.recordError('keep_awake_failed', error);
    keepAwake.acquireLock().catch(recordError);
    return () => {
      keepAwake.releaseLock().catch(recordError);
    };
  }, [crashLogger, isActive, keepAwake]);
}
