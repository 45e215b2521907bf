import { router } from 'expo-router';
import { useEffect, useImperativeHandle, useRef, type ComponentProps } from 'react';
import { Pressable, View } from 'react-native';
import type { RemoteControl } from '@/services/tvServices';
import { findNearestInDirection, type Direction } from './spatialNavigation';

const DIRECTIONS: Record<string, Direction> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};
const REMOTE_KEYS: Record<string, string> = {
  ...DIRECTIONS,
  Enter: 'select',
  m: 'menu',
  p: 'playPause',
};
const CONTROL_SELECTOR = '[data-remote-control]';

/** In react-native-web, a view's ref is its DOM element. */
function getElement(view: View | null): HTMLElement {
  return view as unknown as HTMLElement;
}

/** react-native-web ignores `hasTVPreferredFocus`. */
function KeyboardPressable({
  ref,
  hasTVPreferredFocus,
  ...props
}: ComponentProps<RemoteControl['Pressable']>) {
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => viewRef.current as View);
  useEffect(() => {
    const element = getElement(viewRef.current);
    element.dataset.remoteControl = '';
    if (hasTVPreferredFocus) element.focus();
  }, [hasTVPreferredFocus]);
  return <Pressable ref={viewRef} {...props} />;
}

function moveFocus(direction: Direction): void {
  const controls = [...document.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)].filter((control) =>
    control.checkVisibility(),
  );
  const current = document.activeElement?.closest<HTMLElement>(CONTROL_SELECTOR);
  const next = current ? findNearestInDirection(current, controls, direction) : controls[0];
  // Like a native focus guide, a row of tabs is entered at the tab that is selected.
  const entersTabs = next?.role === 'tab' && next.parentElement !== current?.parentElement;
  const target = entersTabs
    ? next.parentElement?.querySelector<HTMLElement>('[aria-selected="true"]')
    : next;
  target?.focus();
}

/** Stands in for the remote in the browser: arrow keys, Enter, Escape for Back, `m` and `p`. */
export function createKeyboardRemote(): RemoteControl {
  const listeners = new Set<(key: string) => void>();

  function handleKeyDown(event: KeyboardEvent): void {
    const isTyping = event.target instanceof HTMLInputElement;
    if (isTyping && !['ArrowUp', 'ArrowDown', 'Escape'].includes(event.key)) return;
    const direction = DIRECTIONS[event.key];
    if (direction) {
      event.preventDefault();
      moveFocus(direction);
    }
    if (event.key === 'Escape' && router.canGoBack()) router.back();
    [...listeners].forEach((listener) => listener(REMOTE_KEYS[event.key] ?? event.key));
  }
  document.addEventListener('keydown', handleKeyDown, { capture: true });

  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = ':focus { outline: none }';

  return {
    Pressable: KeyboardPressable,
    FocusGuide: ({ autoFocus: _autoFocus, ...viewProps }) => <View {...viewProps} />,
    requestFocus: (view) => getElement(view).focus(),
    subscribeToKeys(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
