import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {ArrowLeftRightIcon, ChevronRightIcon} from 'components/icons';
import {Text} from 'components/Text';
import {TileButton} from 'components/TileButton';
import {Touchable} from 'components/Touchable';
import {useAppDispatch, useMatchSelector} from 'data/redux/hooks';
import {matchActions} from 'data/redux/slices/match';
import {useTranslation} from 'i18n';
import {getStartingTeamName} from 'i18n/matchText';
import {getCurrentToss} from 'rules/periods';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import type {MatchPartProps} from '../types';
import {styles} from './styles';

export const SetupControls = memo(function SetupControls({
  layout,
  commands,
}: MatchPartProps): ReactElement {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const tossName = useMatchSelector(match =>
    getStartingTeamName(t, match.teams, getCurrentToss(match)),
  );

  return (
    <>
      <Touchable
        testID="starting-team-button"
        label={`${t('match.throwOff')}: ${tossName}`}
        onPress={() => commands.openSheet('toss')}
        isSingleShot
        style={[
          styles.tossButton,
          {width: layout.contentWidth - layout.gap - layout.tileWidth},
        ]}>
        <Text variant="strong" size={17} color={colors.textSecondary} isFitted>
          {t('match.throwOff')}
        </Text>
        <Text variant="strong" size={17} isFitted>
          {tossName}
        </Text>
        <View>
          <ChevronRightIcon size={sizes.icon} color={colors.text} />
        </View>
      </Touchable>
      <TileButton
        testID="swap-sides-button"
        label={t('menu.swapSides')}
        caption={t('match.swapSides')}
        onPress={() => dispatch(matchActions.sidesSwapped())}>
        <ArrowLeftRightIcon size={sizes.icon} color={colors.text} />
      </TileButton>
    </>
  );
});
