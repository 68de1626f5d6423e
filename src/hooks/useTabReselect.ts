import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { TabRoutes } from '../types/routes';

/** Calls `onReselect` when the tab of the focused screen is pressed. Does nothing outside a tab. */
export function useTabReselect(onReselect: () => void): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) onReselect();
      }),
    [navigation, onReselect],
  );
}
