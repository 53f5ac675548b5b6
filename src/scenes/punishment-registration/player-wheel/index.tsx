import {useCallback, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {NumberWheel} from 'components/NumberWheel';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {getPlayerName} from 'i18n/matchText';
import {BENCH_PLAYER_NUMBER, MAX_PLAYER_NUMBER} from 'rules/punishments';
import type {ColorId} from 'rules/types';
import {teamColors} from 'theme/colors';
import {radii, spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';
import {useScreenMetrics} from 'theme/useScreenMetrics';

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
  const itemHeight = contentHeight < 700 ? 48 : 60;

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
            {height: itemHeight * 1.3, backgroundColor: fill},
          ]}>
          <Text
            testID="selected-player"
            variant="numeral"
            size={itemHeight * (player === BENCH_PLAYER_NUMBER ? 0.48 : 0.92)}
            color={text}
            allowFontScaling={false}
            isFitted>
            {formatPlayer(player)}
          </Text>
        </View>
      </NumberWheel>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {...surfaces.panel, width: '34%', overflow: 'hidden'},
  selection: {
    ...surfaces.team,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.sm - 1,
    borderRadius: radii.button + 2,
  },
});
