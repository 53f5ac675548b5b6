import type {ReactElement} from 'react';
import {TextInput} from 'react-native';

import {Stepper} from 'components/Stepper';
import {useTranslation} from 'i18n';
import {formatTwoDigits} from 'rules/time';
import {MAX_FIXED_LAYOUT_FONT_SCALE} from 'theme/metrics';

import {
  FIELD_RANGES,
  parseField,
  type EventDraft,
  type NumberFieldName,
} from '../eventDraft';
import {styles} from './styles';

interface Props {
  name: NumberFieldName;
  label: string;
  draft: EventDraft;
  onChange(changes: Partial<EventDraft>): void;
  testID: string;
}

/** A number that can be typed or stepped. */
export function NumberField({
  name,
  label,
  draft,
  onChange,
  testID,
}: Props): ReactElement {
  const {t} = useTranslation();
  const range = FIELD_RANGES[name];
  const value = parseField(name, draft[name]);
  const formatValue = name === 'playerText' ? String : formatTwoDigits;

  return (
    <Stepper
      error={value === null ? t('event.numberRange', range) : undefined}
      testID={testID}
      label={label}
      value={value ?? range.min}
      range={range}
      onChange={nextValue => onChange({[name]: formatValue(nextValue)})}>
      <TextInput
        testID={`${testID}-input`}
        aria-label={label}
        value={draft[name]}
        onChangeText={text => onChange({[name]: text})}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
        style={[styles.input, value === null && styles.invalidInput]}
      />
    </Stepper>
  );
}
