import {
  useDeferredValue,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';

import {clampNumber} from 'rules/time';
import {
  getActionProps,
  type AccessibilityAction,
} from 'touch/accessibilityActions';

import {styles} from './styles';
import {WheelList, type WheelListOptions} from './WheelList';

/** A new key replaces the list, which ends its momentum. */
interface ListMount {
  key: number;
  initialValue: number;
}

interface Props extends WheelListOptions {
  label: string;
  value: number;
  /** Read by screen readers. */
  valueText: string;
  /** Called for each value that passes the centre, while the wheel still moves. */
  onChange(value: number): void;
  extraActions?: readonly AccessibilityAction[];
  testID: string;
  /** Displays `value` over the centre item. */
  children: ReactNode;
}

/**
 * A `value` that did not come from the list replaces the list. Scrolling there
 * instead would report every value on the way as the user's choice.
 */
export function NumberWheel({
  label,
  value,
  valueText,
  onChange,
  extraActions = [],
  testID,
  children,
  ...listOptions
}: Props): ReactElement {
  const [mount, setMount] = useState<ListMount>({key: 0, initialValue: value});
  const [listValue, setListValue] = useState(value);
  // `children` shows the value at once, so no frame waits for a new list.
  const shownMount = useDeferredValue<ListMount | null>(mount, null);

  function replaceList(): void {
    setMount({key: mount.key + 1, initialValue: value});
    setListValue(value);
  }

  function handleMove(movedValue: number): void {
    // A list that is about to be replaced may still be coasting.
    if (shownMount === mount) {
      setListValue(movedValue);
      onChange(movedValue);
    }
  }

  function stepBy(difference: number): void {
    onChange(
      clampNumber(value + difference, 0, listOptions.maxValue ?? Infinity),
    );
  }

  if (value !== listValue) {
    replaceList();
  }

  return (
    <View
      testID={testID}
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      {...getActionProps([
        {name: 'increment', run: () => stepBy(1)},
        {name: 'decrement', run: () => stepBy(-1)},
        ...extraActions,
      ])}
      style={styles.frame}>
      {shownMount && (
        <WheelList
          key={shownMount.key}
          initialValue={shownMount.initialValue}
          onMove={handleMove}
          onNearEnd={replaceList}
          {...listOptions}
        />
      )}
      <View style={styles.selection}>{children}</View>
    </View>
  );
}
