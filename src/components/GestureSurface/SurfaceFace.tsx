import {useContext, type ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {SwipeAreaContext} from 'components/SwipeArea';
import {
  getActionProps,
  type AccessibilityAction,
} from 'touch/accessibilityActions';

interface Props extends ViewProps {
  label: string;
  valueText: string;
  /** The screen reader's equivalents of the surface's gestures. */
  actions: readonly AccessibilityAction[];
}

/** The visible and accessible part of a `GestureSurface`. */
export function SurfaceFace({
  label,
  valueText,
  actions,
  ...viewProps
}: Props): ReactElement {
  const isEnabled = useContext(SwipeAreaContext)?.isEnabled;
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-valuetext={valueText}
      {...getActionProps(isEnabled ? actions : [])}
      {...viewProps}
    />
  );
}
