import type {AccessibilityProps} from 'react-native';

/** A screen reader's equivalent of a gesture. */
export interface AccessibilityAction {
  /** `activate` is the double tap; `increment` and `decrement` turn an adjustable. */
  name: string;
  label?: string;
  run(): void;
}

export function getActionProps(
  actions: readonly AccessibilityAction[],
): AccessibilityProps {
  function findAction(actionName: string): AccessibilityAction | undefined {
    return actions.find(({name}) => name === actionName);
  }

  return {
    accessibilityActions: actions.map(({name, label}) => ({name, label})),
    onAccessibilityAction: event =>
      findAction(event.nativeEvent.actionName)?.run(),
    // iOS reports the double tap through this prop instead.
    onAccessibilityTap: findAction('activate')?.run,
  };
}
