import { use, useCallback, useState } from 'react';
import type { View, ViewProps } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { ControlRegistrarContext } from './focusContexts';

/**
 * Lets the D-pad reach the controls inside from any direction, aligned or not. The guide is off
 * while there are none, because on both platforms an empty guide blocks focus.
 */
export function FocusRegion(viewProps: ViewProps) {
  const { FocusGuide } = useServices().remoteControl;
  const registerWithParent = use(ControlRegistrarContext);
  const [controlCount, setControlCount] = useState(0);

  const registerControl = useCallback(
    (control: View) => {
      const unregisterFromParent = registerWithParent(control);
      setControlCount((count) => count + 1);
      return () => {
        unregisterFromParent();
        setControlCount((count) => count - 1);
      };
    },
    [registerWithParent],
  );

  return (
    <ControlRegistrarContext value={registerControl}>
      <FocusGuide autoFocus={controlCount > 0} {...viewProps} />
    </ControlRegistrarContext>
  );
}
