import { CommonActions, StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import type { StackRoutes } from '../types/routes';
import type { LinkRoute } from './linkRoutes';

type RootNavigation = NavigationContainerRef<StackRoutes>;

interface LinkRedirectProps {
  navigation: RootNavigation;
  route: LinkRoute;
  onOpened: () => void;
}

function openRoute(navigation: RootNavigation, { name, params }: LinkRoute): void {
  if (name === 'Payouts') {
    // This link ends payout onboarding, so it returns to an open Payouts screen if there is one.
    navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
    return;
  }
  const currentRoute = navigation.getCurrentRoute();
  const isOpen =
    currentRoute?.name === name && JSON.stringify(currentRoute.params) === JSON.stringify(params);
  if (!isOpen) navigation.dispatch(StackActions.push(name, params));
}

/** Opens `route` above the current screen. Render it after the navigator, whose effects run first. */
export function LinkRedirect({ navigation, route, onOpened }: LinkRedirectProps): null {
  useEffect(() => {
    openRoute(navigation, route);
    onOpened();
  }, [navigation, route, onOpened]);
  return null;
}
