import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {DeleteIcon} from 'components/icons';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {BENCH_PLAYER_NUMBER} from 'rules/punishments';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import type {PlayerEntryCommands} from '../usePlayerEntry';
import {styles} from './styles';

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

export const Keypad = memo(function Keypad({
  commands,
}: {
  commands: PlayerEntryCommands;
}): ReactElement {
  const {t} = useTranslation();

  function renderDigit(digit: number): ReactElement {
    return (
      <Touchable
        key={digit}
        testID={`keypad-${digit}`}
        label={String(digit)}
        onPress={() => commands.enterDigit(digit)}
        style={styles.key}>
        <Text variant="numeral" size={26}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits.join()} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          testID="keypad-bench"
          label={t('team.bench')}
          onPress={() => commands.selectPlayer(BENCH_PLAYER_NUMBER)}
          style={styles.key}>
          <Text variant="strong" isFitted>
            {t('team.bench')}
          </Text>
        </Touchable>
        {renderDigit(0)}
        <Touchable
          testID="keypad-delete"
          label={t('punishment.deleteDigit')}
          onPress={commands.deleteDigit}
          style={styles.key}>
          <DeleteIcon size={sizes.icon} color={colors.text} />
        </Touchable>
      </View>
    </View>
  );
});
