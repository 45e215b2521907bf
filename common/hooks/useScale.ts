import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

/** The board's width divided by 1920. */
export const ScaleContext = createContext(1);

const UNITLESS_PROPERTIES = new Set(['flex', 'flexGrow', 'flexShrink', 'opacity', 'zIndex']);

export function useScale(): number {
  return use(ScaleContext);
}

/** Converts the lengths in `style` from design sizes to layout units. */
export function scaleStyle<Style extends object>(style: Style, scale: number): Style {
  const entries = Object.entries(style).map(([property, value]) => [
    property,
    typeof value === 'number' && !UNITLESS_PROPERTIES.has(property) ? value * scale : value,
  ]);
  return Object.fromEntries(entries);
}

/** Like `StyleSheet.create` for design sizes: returns a hook that yields the scaled styles. */
export function createScaledStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  designStyles: Styles,
): () => Styles {
  const stylesByScale = new Map<number, Styles>();

  function getStyles(scale: number): Styles {
    const cachedStyles = stylesByScale.get(scale);
    if (cachedStyles) return cachedStyles;
    const styles = { ...designStyles };
    for (const name in styles) styles[name] = scaleStyle(styles[name], scale);
    stylesByScale.set(scale, StyleSheet.create(styles));
    return styles;
  }

  return function useStyles() {
    return getStyles(useScale());
  };
}
