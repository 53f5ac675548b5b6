import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';

import {PunishmentIcon} from 'components/PunishmentIcon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {getPlayerName} from 'i18n/matchText';
import type {PunishedPlayer} from 'rules/punishments';
import {useScreenMetrics} from 'theme/useScreenMetrics';

import {styles} from './styles';

const ICON_COUNTS = [4, 3, 2, 1];
/** Of a two-digit chip without icons, and of each icon, with their gaps. */
const CHIP_WIDTH = 48;
const ICON_WIDTH = 28;

/** Chips drop their oldest icons before the row has to scroll, which would cost a touch. */
function getIconCount(
  punishedPlayers: readonly PunishedPlayer[],
  rowWidth: number,
): number {
  function getTotalWidth(iconCount: number): number {
    return punishedPlayers.reduce(
      (width, {punishments}) =>
        width +
        CHIP_WIDTH +
        ICON_WIDTH * Math.min(punishments.length, iconCount),
      0,
    );
  }
  return (
    ICON_COUNTS.find(iconCount => getTotalWidth(iconCount) <= rowWidth) ?? 0
  );
}

interface Props {
  punishedPlayers: readonly PunishedPlayer[];
  selectedPlayer: number;
  onSelect(player: number): void;
}

export function OffenderChips({
  punishedPlayers,
  selectedPlayer,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {isCompact, touchTarget, contentWidth} = useScreenMetrics();
  const iconCount = getIconCount(punishedPlayers, contentWidth);

  function renderChip({player, punishments}: PunishedPlayer): ReactElement {
    const playerName = getPlayerName(t, player);
    const isSelected = player === selectedPlayer;
    return (
      <Touchable
        testID={`offender-chip-${player}`}
        label={[
          playerName,
          ...punishments.map(({type}) => t(`event.${type}`)),
        ].join(', ')}
        aria-selected={isSelected}
        onPress={() => onSelect(player)}
        style={[
          styles.chip,
          {height: touchTarget, minWidth: touchTarget},
          isSelected && styles.selectedChip,
        ]}>
        <Text
          variant="numeral"
          size={18}
          style={iconCount > 0 && styles.playerName}>
          {playerName}
        </Text>
        {punishments
          .slice(Math.max(0, punishments.length - iconCount))
          .map(({id, type, hasWrittenReport}) => (
            <PunishmentIcon
              key={id}
              type={type}
              hasWrittenReport={hasWrittenReport}
            />
          ))}
      </Touchable>
    );
  }

  return (
    <View style={styles.section}>
      {!isCompact && (
        <Text role="heading" variant="label" style={styles.heading}>
          {t('punishment.punishedEarlier')}
        </Text>
      )}
      <View style={[styles.chipArea, {height: touchTarget}]}>
        {punishedPlayers.length === 0 ? (
          <Text variant="caption" size={14} isFitted style={styles.heading}>
            {t('punishment.nobodyPunished')}
          </Text>
        ) : (
          <FlatList
            horizontal
            data={punishedPlayers}
            extraData={selectedPlayer}
            keyExtractor={({player}) => String(player)}
            renderItem={({item}) => renderChip(item)}
            contentContainerStyle={styles.chips}
          />
        )}
      </View>
    </View>
  );
}
