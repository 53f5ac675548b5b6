import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {FieldError} from 'components/FieldError';
import {IconButton} from 'components/IconButton';
import {MinusIcon, PlusIcon} from 'components/icons';
import {Text} from 'components/Text';
import {TOUCH} from 'configuration/touch';
import {useRepeater} from 'hooks/useRepeater';
import {useTranslation} from 'i18n';
import type {NumberRange} from 'rules/matchFormat';
import {clampNumber} from 'rules/time';
import {surfaces} from 'theme/surfaces';

import {styles} from './styles';

interface Props {
  label: string;
  value: number;
  range: NumberRange;
  step?: number;
  onChange(value: number): void;
  error?: string;
  testID: string;
  /** Displays `value` between the buttons. */
  children: ReactNode;
}

/** A long press on either button repeats its step. */
export function Stepper({
  label,
  value,
  range: {min, max},
  step = 1,
  onChange,
  error,
  testID,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const repeater = useRepeater(applyStep, TOUCH.stepperRepeatMs);

  function applyStep(difference: number): void {
    const nextValue = clampNumber(value + difference, min, max);
    onChange(nextValue);
    // The button becomes disabled at a limit and then reports no release.
    if (nextValue === min || nextValue === max) {
      repeater.stopRepeating();
    }
  }

  function renderButton(direction: 'decrease' | 'increase'): ReactElement {
    const isDecrease = direction === 'decrease';
    const difference = isDecrease ? -step : step;
    return (
      <IconButton
        testID={`${testID}-${direction}`}
        icon={isDecrease ? MinusIcon : PlusIcon}
        label={t(`common.${direction}`, {label})}
        disabled={isDecrease ? value <= min : value >= max}
        onPress={() => applyStep(difference)}
        onLongPress={() => repeater.startRepeating(difference)}
        onPressOut={repeater.stopRepeating}
        style={surfaces.card}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View
        style={[styles.label, error !== undefined && styles.labelWithError]}>
        <Text variant="strong" isFitted>
          {label}
        </Text>
        {error !== undefined && <FieldError message={error} />}
      </View>
      <View style={styles.controls}>
        {renderButton('decrease')}
        <View style={styles.value}>{children}</View>
        {renderButton('increase')}
      </View>
    </View>
  );
}
