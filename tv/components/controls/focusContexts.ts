import { createContext } from 'react';
import type { View } from 'react-native';

/** False once the remote has been idle long enough for a static ring to risk burn-in. */
export const FocusRingContext = createContext(true);

/** Tells a screen which of its controls has received focus. */
export const FocusRecorderContext = createContext<(control: View) => void>(() => undefined);

/** Adds a control to its screen and focus regions, and returns the function that removes it. */
export const ControlRegistrarContext = createContext<(control: View) => () => void>(
  () => () => undefined,
);
