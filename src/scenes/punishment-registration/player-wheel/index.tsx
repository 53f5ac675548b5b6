import {useCallback, type ReactElement} from 'react';
import {View} from 'react-native';

import {NumberWheel} from 'components/NumberWheel';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {getPlayerName} from 'i18n/matchText';
import {BENCH_PLAYER_NUMBER, MAX_PLAYER_NUMBER} from 'rules/punishments';
import type {ColorId} from 'rules/types';
import {teamColors} from 'theme/colors';
import {useScreenMetrics} from 'theme/useScreenMetrics';

import {styles} from './styles';

const MIN_ITEM_HEIGHT = 48;
const ITEM_HEIGHT_RATIO = 0.078;

interface Props {
  player: number;
  colorId: ColorId;
  onChange(player: number): void;
}

export function PlayerWheel({player, colorId, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const {contentHeight} = useScreenMetrics();
  const formatPlayer = useCallback(
    (value: number) => getPlayerName(t, value),
    [t],
  );
  const {fill, text} = teamColors[colorId];
  const itemHeight = Math.round(
    Math.max(MIN_ITEM_HEIGHT, contentHeight * ITEM_HEIGHT_RATIO),
  );

  return (
    <View style={styles.frame}>
      <NumberWheel
        testID="player-wheel"
        label={t('punishment.playerNumber')}
        value={player}
        valueText={formatPlayer(player)}
        maxValue={MAX_PLAYER_NUMBER}
        reach={2 * MAX_PLAYER_NUMBER}
        itemHeight={itemHeight}
        itemFontSize={itemHeight * 0.44}
        formatItem={formatPlayer}
        onChange={onChange}>
        <View
          style={[
            styles.selection,
            {height: itemHeight * 1.2, backgroundColor: fill},
          ]}>
          <Text
            testID="selected-player"
            variant="numeral"
            size={itemHeight * (player === BENCH_PLAYER_NUMBER ? 0.48 : 0.92)}
            color={text}
            allowFontScaling={false}
            isFitted
            style={styles.selectedText}>
            {formatPlayer(player)}
          </Text>
        </View>
      </NumberWheel>
    </View>
  );
}
