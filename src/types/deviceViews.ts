import type { GeoBounds, GeoPoint } from '@unfurl/contract';
import type { ReactElement, ReactNode } from 'react';

export interface MapMarker extends GeoPoint {
  /** Must change when `content` looks different: Android draws a marker once, as a bitmap. */
  key: string;
  accessibilityLabel: string;
  /** Centred on the point. It receives React context like any child. */
  content: ReactElement;
  onPress?: () => void;
}

/** The map fills its parent. The app draws the tile attribution over it. */
export interface MapViewProps {
  /** The map moves to fit these bounds on mount and whenever their values change. */
  bounds: GeoBounds;
  markers: MapMarker[];
  tileUrlTemplate: string | null;
  isInteractive: boolean;
  accessibilityLabel: string;
  /** Reports the visible area after the first layout and after each move. */
  onBoundsChange?: (bounds: GeoBounds, details: { isGesture: boolean }) => void;
  onPress?: (point: GeoPoint) => void;
}

/** The web view fills its parent. */
export interface WebViewProps {
  url: string;
  accessibilityLabel: string;
  /** `onReturn` is called once, when the page navigates to a URL with this prefix. */
  returnUrlPrefix: string;
  onReturn: (url: string) => void;
  onLoad: () => void;
  onError: () => void;
}

/** Mounted while the user picks. `value` carries a wall time in the phone's own zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** Called when a system dialog closes, after any `onChange`. */
  onClose: () => void;
  /** Wraps an inline picker (iOS) in the app's sheet. Android's system dialog does not call it. */
  renderSheet: (picker: ReactNode) => ReactElement;
}
