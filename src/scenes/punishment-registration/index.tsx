import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ActionButton} from 'components/ActionButton';
import {Banner} from 'components/Banner';
import {MaxFontScaleContext} from 'components/Text';
import {useTranslation} from 'i18n';
import {PUNISHMENT_TYPES} from 'rules/types';
import type {SceneProps} from 'scenes/routes';
import {MAX_FIXED_LAYOUT_FONT_SCALE} from 'theme/metrics';
import {useScreenMetrics} from 'theme/useScreenMetrics';

import {RegistrationHeader} from './header';
import {Keypad} from './keypad';
import {OffenderChips} from './offender-chips';
import {PlayerWheel} from './player-wheel';
import {PunishmentButton} from './punishment-button';
import {styles} from './styles';
import {useRegistrationViewModel} from './useRegistrationViewModel';

export function PunishmentRegistrationScene({
  route,
}: SceneProps<'PunishmentRegistration'>): ReactElement {
  const {t} = useTranslation();
  const {
    team,
    player,
    entryCommands,
    punishedPlayers,
    counts,
    adviceText,
    savePunishment,
    cancelRegistration,
  } = useRegistrationViewModel(route.params.side);
  const {isCompact, gap, contentWidth, contentHeight, paddingBottom} =
    useScreenMetrics();
  const adviceHeight = isCompact ? 42 : 46;
  const buttonHeight = Math.round(
    contentHeight * (contentHeight < 700 ? 0.125 : 0.14),
  );

  return (
    <MaxFontScaleContext value={MAX_FIXED_LAYOUT_FONT_SCALE}>
      <View
        testID="punishment-registration"
        style={[styles.screen, {paddingBottom, gap}]}>
        <RegistrationHeader team={team} />
        <View style={[styles.content, {width: contentWidth, gap}]}>
          <OffenderChips
            punishedPlayers={punishedPlayers}
            selectedPlayer={player}
            onSelect={entryCommands.selectPlayer}
          />
          <View style={[styles.playerInput, {gap}]}>
            <PlayerWheel
              player={player}
              colorId={team.colorId}
              onChange={entryCommands.selectPlayer}
            />
            <Keypad commands={entryCommands} />
          </View>
          <View style={{height: adviceHeight}}>
            {adviceText !== null && (
              <Banner
                testID="rule-advice"
                text={adviceText}
                height={adviceHeight}
              />
            )}
          </View>
          <View style={[styles.buttons, {gap}]}>
            {PUNISHMENT_TYPES.map(type => (
              <PunishmentButton
                key={type}
                type={type}
                counts={counts}
                height={buttonHeight}
                onPress={() => savePunishment(type)}
              />
            ))}
          </View>
          {!isCompact && (
            <ActionButton
              testID="cancel-button"
              variant="outline"
              label={t('common.cancel')}
              onPress={cancelRegistration}
              isSingleShot
            />
          )}
        </View>
      </View>
    </MaxFontScaleContext>
  );
}
