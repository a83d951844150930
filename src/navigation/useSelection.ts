import { useCallback, useState } from 'react';

/**
 * Holds what a tab's first screen shows, such as its week. A link from elsewhere replaces it with new `params`.
 * Unlike `setParams`, an update does not render the navigators.
 */
export function useSelection<Params extends object>(
  params: Params | undefined,
): [Partial<Params>, (changes: Partial<Params>) => void] {
  const [selection, setSelection] = useState<Partial<Params>>(params ?? {});
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    setSelection(params ?? {});
  }
  const updateSelection = useCallback(
    (changes: Partial<Params>) => setSelection(current => ({ ...current, ...changes })),
    [],
  );
  return [selection, updateSelection];
}
