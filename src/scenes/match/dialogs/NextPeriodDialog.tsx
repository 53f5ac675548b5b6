import {useState, type ReactElement} from 'react';

import {ChipGroup} from 'components/ChipGroup';
import {ConfirmDialog, type DialogAlternative} from 'components/ConfirmDialog';
import {Text} from 'components/Text';
import {useAppDispatch, useMatchSelector} from 'data/redux/hooks';
import {goToNextPeriod} from 'data/redux/thunks/clock';
import {useRetainedValue} from 'hooks/useRetainedValue';
import {useTranslation, type Translate} from 'i18n';
import {formatScore, getPeriodName, getTeamName} from 'i18n/matchText';
import {getScore, isTied} from 'rules/goals';
import {canEndMatch, getStartingSide} from 'rules/periods';
import {SIDES, type Match, type StartingTeam} from 'rules/types';

import type {MatchCommands} from '../useMatchViewModel';

function getMessage(
  t: Translate,
  match: Match,
  startingSide: StartingTeam,
): string {
  const {matchFormat, period, teams} = match;
  const isHalfTime = matchFormat.periodCount === 2 && period === 1;
  const sentences = [
    t(isHalfTime ? 'dialog.halfTimeScore' : 'dialog.score', {
      score: formatScore(getScore(match)),
    }),
    t('dialog.nextPeriodName', {
      period: getPeriodName(t, matchFormat, period + 1),
    }),
  ];
  if (startingSide !== 'none') {
    sentences.push(
      t('dialog.throwsOff', {team: getTeamName(t, teams[startingSide])}),
    );
  }
  return sentences.join(' ');
}

interface Props {
  isVisible: boolean;
  commands: MatchCommands;
}

export function NextPeriodDialog({
  isVisible,
  commands,
}: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const match = useRetainedValue(
    useMatchSelector(current => (isVisible ? current : null)),
  );
  const [chosenToss, setChosenToss] = useState<StartingTeam | null>(null);
  if (match === null) {
    return null;
  }

  const precedesOvertime = canEndMatch(match.matchFormat, match.period);
  const startingSide = chosenToss ?? getStartingSide(match, match.period + 1);
  const alternatives: DialogAlternative[] = [];
  if (precedesOvertime && match.status === 'live') {
    if (isTied(getScore(match))) {
      alternatives.push({
        testID: 'dialog-shootout',
        label: t('shootout.title'),
        onPress: commands.openShootout,
      });
    }
    alternatives.push({
      testID: 'dialog-finish',
      label: t('match.nextStep.finish'),
      onPress: commands.finishMatch,
    });
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('dialog.nextPeriodTitle')}
      message={getMessage(t, match, startingSide)}
      alternatives={alternatives}
      onConfirm={() => dispatch(goToNextPeriod(startingSide))}
      onClose={() => {
        setChosenToss(null);
        commands.closeDialog();
      }}>
      {precedesOvertime && (
        <>
          <Text variant="strong">{t('match.overtimeTossTitle')}</Text>
          <ChipGroup<StartingTeam>
            label={t('match.overtimeTossTitle')}
            options={SIDES.map(side => ({
              value: side,
              label: getTeamName(t, match.teams[side]),
              testID: `overtime-toss-${side}`,
            }))}
            selectedValue={startingSide}
            onSelect={setChosenToss}
          />
        </>
      )}
    </ConfirmDialog>
  );
}
