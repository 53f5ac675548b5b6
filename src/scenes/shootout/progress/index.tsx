import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ActionButton} from 'components/ActionButton';
import {Banner} from 'components/Banner';
import {
  ArrowLeftRightIcon,
  CheckIcon,
  FlagIcon,
  UndoIcon,
  XIcon,
} from 'components/icons';
import {Card} from 'components/PunishmentIcon';
import {ScrollArea} from 'components/ScrollArea';
import {TeamSwatch} from 'components/TeamSwatch';
import {TileButton} from 'components/TileButton';
import {useTranslation} from 'i18n';
import {getTeamName} from 'i18n/matchText';
import {SIDES, type Match, type Shootout} from 'rules/types';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';
import {useScreenMetrics} from 'theme/useScreenMetrics';

import {TeamBanner} from '../team-banner';
import {ThrowBoard} from '../throw-board';
import {useShootoutViewModel} from '../useShootoutViewModel';
import {styles} from './styles';

export function ShootoutProgress({
  match,
  shootout,
}: {
  match: Match;
  shootout: Shootout;
}): ReactElement {
  const {t} = useTranslation();
  const {isCompact} = useScreenMetrics();
  const viewModel = useShootoutViewModel(match, shootout);
  const mainButtonProps = {
    isLarge: true,
    isSingleShot: true,
    style: styles.mainButton,
  };

  const controls = (
    <>
      <View style={[styles.row, {height: isCompact ? 68 : 112}]}>
        {viewModel.isDecided ? (
          <ActionButton
            testID="shootout-finish-button"
            variant="amber"
            icon={FlagIcon}
            label={t('match.nextStep.finish')}
            onPress={viewModel.openSummary}
            {...mainButtonProps}
          />
        ) : (
          <>
            <ActionButton
              testID="shootout-miss-button"
              variant="accent"
              icon={XIcon}
              label={t('shootout.missed')}
              onPress={() => viewModel.saveThrow(false)}
              {...mainButtonProps}
            />
            <ActionButton
              testID="shootout-goal-button"
              variant="green"
              icon={CheckIcon}
              label={t('event.goal')}
              onPress={() => viewModel.saveThrow(true)}
              {...mainButtonProps}
            />
          </>
        )}
      </View>
      <View style={[styles.row, styles.tools]}>
        <TileButton
          testID="shootout-undo-button"
          label={viewModel.undoLabel}
          onPress={viewModel.undoThrow}
          isSingleShot>
          <UndoIcon size={sizes.icon} color={colors.text} />
        </TileButton>
        <TileButton
          testID="shootout-switch-button"
          label={t('shootout.switchTeam')}
          disabled={viewModel.isDecided}
          onPress={viewModel.switchTeam}
          isSingleShot>
          <ArrowLeftRightIcon size={sizes.icon} color={colors.text} />
        </TileButton>
        {SIDES.map(side => {
          const team = getTeamName(t, match.teams[side]);
          return (
            <TileButton
              key={side}
              testID={`shootout-punish-button-${side}`}
              label={t('match.punishLabel', {team})}
              caption={t('match.punish')}
              onPress={() => viewModel.openRegistration(side)}
              isSingleShot>
              <View style={styles.punishSymbol}>
                <TeamSwatch colorId={match.teams[side].colorId} />
                <Card color={colors.redCard} />
              </View>
            </TileButton>
          );
        })}
      </View>
    </>
  );

  return (
    <ScrollArea footer={controls}>
      <ThrowBoard match={match} shootout={shootout} />
      <View style={[styles.banners, isCompact && styles.nextThrowFirst]}>
        {viewModel.ineligibleText !== null && (
          <Banner
            testID="shootout-ineligible"
            text={viewModel.ineligibleText}
          />
        )}
        <TeamBanner
          testID="shootout-status"
          team={viewModel.featuredTeam}
          headline={viewModel.headline}
        />
      </View>
    </ScrollArea>
  );
}
