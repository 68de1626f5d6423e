import type { Action } from '../../../components/common';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

export function useFindClassAction(): Action {
  const navigation = useStackNavigation();
  return {
    label: 'Find a class',
    onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
  };
}
