import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BanIcon, CheckIcon} from 'components/icons';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppDispatch, useMatchSelector} from 'data/redux/hooks';
import {matchActions} from 'data/redux/slices/match';
import {useTranslation} from 'i18n';
import {getTeamName} from 'i18n/matchText';
import {getOtherSide} from 'rules/sides';
import {COLOR_IDS, type Side} from 'rules/types';
import {colors, teamColors} from 'theme/colors';
import {MAX_FIXED_LAYOUT_FONT_SCALE, sizes} from 'theme/metrics';

import {styles} from './styles';

interface Props {
  side: Side;
  onChosen(): void;
}

export function ColorGrid({side, onChosen}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const teams = useMatchSelector(match => match.teams);
  const otherTeam = teams[getOtherSide(side)];

  return (
    <View role="radiogroup" style={styles.grid}>
      {COLOR_IDS.map(colorId => {
        const {fill, text} = teamColors[colorId];
        const isSelected = colorId === teams[side].colorId;
        const isTaken = colorId === otherTeam.colorId;
        const colorName = t(`color.${colorId}`);
        return (
          <Touchable
            key={colorId}
            testID={`color-option-${colorId}`}
            role="radio"
            aria-checked={isSelected}
            label={colorName}
            disabled={isTaken}
            onPress={() => {
              dispatch(matchActions.teamColorChosen({side, colorId}));
              onChosen();
            }}
            isSingleShot
            style={styles.option}>
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={[styles.swatch, {backgroundColor: fill}]}>
                {isSelected && <CheckIcon size={sizes.icon} color={text} />}
                {isTaken && <BanIcon size={sizes.icon} color={text} />}
              </View>
            </View>
            <Text
              variant="caption"
              color={colors.text}
              maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
              isFitted>
              {isTaken ? getTeamName(t, otherTeam) : colorName}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
