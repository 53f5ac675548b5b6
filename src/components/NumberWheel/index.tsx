import WheelPicker, {
  withVirtualized,
  type PickerItem,
  type RenderItemContainerProps,
} from '@quidone/react-native-wheel-picker';
import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {clampNumber} from 'rules/time';
import {colors} from 'theme/colors';
import {
  getActionProps,
  type AccessibilityAction,
} from 'touch/accessibilityActions';

import {styles} from './styles';

const VirtualizedWheelPicker = withVirtualized(WheelPicker);
const VISIBLE_ITEM_COUNT = 5;

interface Props {
  label: string;
  value: number;
  /** Read by screen readers. */
  valueText: string;
  maxValue?: number;
  /** The number of values that the list holds on each side of its resting value. */
  reach: number;
  itemHeight: number;
  itemFontSize: number;
  formatItem(value: number): string;
  /** Called for each value that passes the centre, while the wheel still moves. */
  onChange(value: number): void;
  extraActions?: readonly AccessibilityAction[];
  testID: string;
  /** Displays `value` over the centre item. */
  children: ReactNode;
}

interface WheelPosition {
  /** Changing it remounts the list. */
  mountKey: number;
  mountValue: number;
  restingValue: number;
  /** The value that the list last reported or was mounted with. */
  listValue: number;
}

/**
 * A `value` that did not come from the list remounts it. Scrolling there
 * instead would report every value on the way as the user's choice.
 */
export function NumberWheel({
  label,
  value,
  valueText,
  maxValue = Infinity,
  reach,
  itemHeight,
  itemFontSize,
  formatItem,
  onChange,
  extraActions = [],
  testID,
  children,
}: Props): ReactElement {
  const [position, setPosition] = useState(() => createPosition(0, value));
  if (value !== position.listValue) {
    setPosition(createPosition(position.mountKey + 1, value));
  }

  const {mountValue} = position;
  const items = useMemo(() => {
    const firstValue = Math.max(0, mountValue - reach);
    const length = Math.min(maxValue, mountValue + reach) - firstValue + 1;
    return Array.from({length}, (_, index) => ({value: firstValue + index}));
  }, [mountValue, reach, maxValue]);

  const renderItem = useCallback(
    ({item}: RenderItemContainerProps<PickerItem<number>>) => (
      <View testID="wheel-item" style={[styles.item, {height: itemHeight}]}>
        <Text
          variant="strong"
          size={itemFontSize}
          color={colors.textSecondary}
          allowFontScaling={false}>
          {formatItem(item.value)}
        </Text>
      </View>
    ),
    [formatItem, itemFontSize, itemHeight],
  );

  function handleListValue(listValue: number): void {
    setPosition(current => ({...current, listValue}));
    onChange(listValue);
  }

  function handleRest(restingValue: number): void {
    const isNearListEnd = Math.abs(restingValue - mountValue) > reach / 2;
    setPosition(current =>
      isNearListEnd
        ? createPosition(current.mountKey + 1, restingValue)
        : {...current, restingValue},
    );
  }

  function stepBy(difference: number): void {
    onChange(clampNumber(value + difference, 0, maxValue));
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
      <VirtualizedWheelPicker
        key={position.mountKey}
        data={items}
        value={position.restingValue}
        width="100%"
        itemHeight={itemHeight}
        visibleItemCount={VISIBLE_ITEM_COUNT}
        windowSize={3}
        renderItemContainer={renderItem}
        renderOverlay={null}
        onValueChanging={({item}) => handleListValue(item.value)}
        onValueChanged={({item}) => handleRest(item.value)}
      />
      <View style={styles.selection}>{children}</View>
    </View>
  );
}

function createPosition(mountKey: number, value: number): WheelPosition {
  return {mountKey, mountValue: value, restingValue: value, listValue: value};
}
