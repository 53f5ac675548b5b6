import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {FlatList} from 'react-native';

import {ActionButton} from 'components/ActionButton';
import {CorrectionHint} from 'components/CorrectionHint';
import {DeleteEventDialog} from 'components/DeleteEventDialog';
import {EmptyState} from 'components/EmptyState';
import {ListOrderedIcon, PlusIcon} from 'components/icons';

import {useEventActions} from 'hooks/useEventActions';
import {useMomentFormatter} from 'hooks/useMomentFormatter';
import {useTranslation} from 'i18n';
import {getTimeline} from 'rules/events';
import type {Match} from 'rules/types';

import {styles} from './styles';
import {TimelineRow} from './TimelineRow';

interface Props {
  match: Match;
  isNewestFirst?: boolean;
}

/** Every record with the running score. Those of the current match can be corrected. */
export function MatchTimeline({
  match,
  isNewestFirst = false,
}: Props): ReactElement {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const formatter = useMomentFormatter(match.matchFormat);
  const {actions, deletion} = useEventActions();
  const entries = useMemo(() => {
    const timeline = getTimeline(match);
    return isNewestFirst ? timeline.reverse() : timeline;
  }, [match, isNewestFirst]);
  const isEditable = match.status !== 'finished';

  return (
    <>
      <FlatList
        testID="match-timeline"
        data={entries}
        keyExtractor={({event}) => event.id}
        renderItem={({item}) => (
          <TimelineRow
            entry={item}
            teams={match.teams}
            formatter={formatter}
            actions={isEditable ? actions : null}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon={ListOrderedIcon} title={t('event.emptyTimeline')} />
        }
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
      {isEditable && entries.length > 0 && <CorrectionHint />}
      {isEditable && (
        <ActionButton
          testID="add-event-button"
          variant="card"
          icon={PlusIcon}
          label={t('event.add')}
          onPress={() => navigation.navigate('EventEditor', {event: null})}
          isSingleShot
        />
      )}
      <DeleteEventDialog {...deletion} />
    </>
  );
}
