import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useReducer, useRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { ControlRegistrarContext, FocusRecorderContext } from './focusContexts';

/**
 * Keeps one control of a screen focused: the same one after a return to the screen, and the first
 * one when the focused control is removed. Without focus, Android TV sends no key events.
 */
export function FocusScope({ children }: { children: ReactNode }) {
  const { requestFocus } = useServices().remoteControl;
  const isScreenFocused = useIsFocused();
  const controls = useRef(new Set<View>());
  const focusedControl = useRef<View>(null);
  const [focusLossCount, countFocusLoss] = useReducer((count: number) => count + 1, 0);

  const recordFocus = useCallback((control: View) => {
    focusedControl.current = control;
  }, []);

  const registerControl = useCallback((control: View) => {
    controls.current.add(control);
    return () => {
      controls.current.delete(control);
      if (control === focusedControl.current) countFocusLoss();
    };
  }, []);

  useEffect(() => {
    const lastControl = focusedControl.current;
    if (!isScreenFocused || !lastControl) return;
    const [firstControl] = controls.current;
    const control = controls.current.has(lastControl) ? lastControl : firstControl;
    if (control) requestFocus(control);
  }, [isScreenFocused, focusLossCount, requestFocus]);

  return (
    <ControlRegistrarContext value={registerControl}>
      <FocusRecorderContext value={recordFocus}>{children}</FocusRecorderContext>
    </ControlRegistrarContext>
  );
}
