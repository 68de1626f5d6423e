import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { COVER_OVERLAP } from './CoverPanel';
import { TOOLBAR_HEIGHT } from './CoverToolbar';

interface CoverVisibility {
  /** False once the cover has scrolled entirely under the toolbar. */
  isCoverVisible: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export function useCoverVisibility(coverHeight: number): CoverVisibility {
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const collapseOffset = coverHeight - COVER_OVERLAP - TOOLBAR_HEIGHT;
  return {
    isCoverVisible,
    handleScroll: event => setIsCoverVisible(event.nativeEvent.contentOffset.y < collapseOffset),
  };
}
