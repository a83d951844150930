import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The setting's last known value, so that a component's first frame already follows it. */
let isLastKnownReduced = false;

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(isLastKnownReduced);
  useEffect(() => {
    function updateSetting(isEnabled: boolean): void {
      if (isEnabled !== isReduced) {
        isLastKnownReduced = isEnabled;
        setIsReduced(isEnabled);
      }
    }
    void AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => updateSetting(Boolean(isEnabled)));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
    return () => subscription?.remove();
  }, [isReduced]);
  return isReduced;
}
