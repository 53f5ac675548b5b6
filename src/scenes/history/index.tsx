import {useState, type ReactElement} from 'react';
import {FlatList, View} from 'react-native';

import {ActionButton} from 'components/ActionButton';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {HistoryIcon, TrashIcon, TriangleAlertIcon} from 'components/icons';
import {LoadingIndicator} from 'components/LoadingIndicator';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {FIRST_FRAME_ROW_COUNT} from 'configuration/lists';
import type {HistoryEntry} from 'data/storage/matchHistory';
import {useDateFormatter} from 'hooks/useDateFormatter';
import {useTranslation} from 'i18n';

import {HistoryCard} from './history-card';
import {styles} from './styles';
import {useHistoryViewModel} from './useHistoryViewModel';

export function HistoryScene(): ReactElement {
  const {t} = useTranslation();
  const {formatDay, formatTimeOfDay} = useDateFormatter();
  const {status, keys, entries, reloadKeys, loadNextPage, deleteMatches} =
    useHistoryViewModel();
  const [keyToDelete, setKeyToDelete] = useState<string | null>(null);
  const [isDeleteAllOpen, setIsDeleteAllOpen] = useState(false);

  function renderEntry(
    entry: HistoryEntry,
    previousEntry?: HistoryEntry,
  ): ReactElement {
    const day = formatDay(entry.startedAt);
    const startsDay =
      previousEntry === undefined || formatDay(previousEntry.startedAt) !== day;
    return (
      <View>
        {startsDay && (
          <Text role="heading" variant="label" style={styles.day}>
            {day}
          </Text>
        )}
        <HistoryCard
          entry={entry}
          timeText={formatTimeOfDay(entry.startedAt)}
          onDeleteRequest={setKeyToDelete}
        />
      </View>
    );
  }

  return (
    <Screen
      testID="history"
      title={t('history.title')}
      headerAccessory={
        status === 'listed' && (
          <IconButton
            testID="delete-all-matches-button"
            icon={TrashIcon}
            label={t('history.deleteAll')}
            onPress={() => setIsDeleteAllOpen(true)}
          />
        )
      }>
      {status === 'loading' && <LoadingIndicator />}
      {status === 'empty' && (
        <EmptyState
          icon={HistoryIcon}
          title={t('history.emptyTitle')}
          description={t('history.emptyMessage')}
        />
      )}
      {status === 'failed' && (
        <EmptyState icon={TriangleAlertIcon} title={t('history.failed')}>
          <ActionButton
            testID="history-retry-button"
            variant="neutral"
            label={t('history.retry')}
            onPress={reloadKeys}
          />
        </EmptyState>
      )}
      {status === 'listed' && (
        <FlatList
          testID="history-list"
          data={entries}
          initialNumToRender={FIRST_FRAME_ROW_COUNT}
          keyExtractor={({key}) => key}
          renderItem={({item, index}) => renderEntry(item, entries[index - 1])}
          onEndReached={loadNextPage}
          onEndReachedThreshold={0.3}
          ListFooterComponent={
            entries.length < keys.length ? LoadingIndicator : null
          }
          contentContainerStyle={styles.list}
        />
      )}
      <ConfirmDialog
        isVisible={keyToDelete !== null}
        title={t('history.deleteTitle')}
        message={t('history.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteMatches(keys.filter(key => key === keyToDelete))}
        onClose={() => setKeyToDelete(null)}
      />
      <ConfirmDialog
        isVisible={isDeleteAllOpen}
        title={t('history.deleteAllTitle')}
        message={t('history.deleteAllMessage', {total: keys.length})}
        confirmLabel={t('history.deleteAll')}
        onConfirm={() => deleteMatches(keys)}
        onClose={() => setIsDeleteAllOpen(false)}
      />
    </Screen>
  );
}
