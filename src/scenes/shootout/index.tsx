import type {ReactElement} from 'react';

import {Screen} from 'components/Screen';
import {useAppSelector} from 'data/redux/hooks';
import {selectMatch} from 'data/redux/selectors';
import {useTranslation} from 'i18n';

import {ShootoutProgress} from './progress';
import {StartingTeamChoice} from './starting-team-choice';

export function ShootoutScene(): ReactElement {
  const {t} = useTranslation();
  const match = useAppSelector(selectMatch);
  return (
    <Screen testID="shootout" title={t('shootout.title')}>
      {match.shootout ? (
        <ShootoutProgress match={match} shootout={match.shootout} />
      ) : (
        <StartingTeamChoice match={match} />
      )}
    </Screen>
  );
}
