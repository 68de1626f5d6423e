import { useSyncExternalStore } from 'react';
import { StyleSheet, Appearance } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './themes';

// react-native-web's useColorScheme resubscribes on each render, and can then miss a change.
function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/** Returns the theme for the system colour scheme. */
export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToAppearance, Appearance.getColorScheme) === 'dark'
    ? darkTheme
    : lightTheme;
}

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
