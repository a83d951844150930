import { useCallback } from 'react';

import { buildRequest } from '../../api/request';
import type { Schemas } from '../../api/types';
import { useWorkspace } from '../../store/hooks';
import { type ResponseState, useResponse } from '../auth/useResponse';
import { buildDemoSecondFactorStatus } from './demoResponses';

export function useSecondFactorStatus(): ResponseState<Schemas['SecondFactorStatus']> {
  const { engine, store, isDemo } = useWorkspace();
  const loadStatus = useCallback(
    async () =>
      isDemo
        ? buildDemoSecondFactorStatus(store.getState())
        : engine.send(buildRequest('get', '/auth/second-factor', {})),
    [engine, store, isDemo],
  );
  return useResponse(loadStatus);
}
