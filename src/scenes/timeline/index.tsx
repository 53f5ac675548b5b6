import type {ReactElement} from 'react';

import {ClockReadout} from 'components/ClockReadout';
import {MatchTimeline} from 'components/MatchTimeline';
import {Screen} from 'components/Screen';
import {useAppSelector} from 'data/redux/hooks';
import {selectMatch} from 'data/redux/selectors';
import {useTranslation} from 'i18n';

export function TimelineScene(): ReactElement {
  const {t} = useTranslation();
  const match = useAppSelector(selectMatch);
  return (
    <Screen
      title={t('event.timeline')}
      headerAccessory={<ClockReadout size={19} />}>
      <MatchTimeline match={match} isNewestFirst />
    </Screen>
  );
}
