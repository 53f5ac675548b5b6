import {useState, type ReactElement} from 'react';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {IconButton} from 'components/IconButton';
import {TrashIcon} from 'components/icons';
import {MatchReport} from 'components/MatchReport';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useAppDispatch} from 'data/redux/hooks';
import {deletePastMatches} from 'data/redux/thunks/history';
import {useDateFormatter} from 'hooks/useDateFormatter';
import {useTranslation} from 'i18n';
import {formatPlayingTime} from 'i18n/matchText';
import type {SceneProps} from 'scenes/routes';

export function PastMatchScene({
  navigation,
  route,
}: SceneProps<'PastMatch'>): ReactElement {
  const {historyKey, match} = route.params;
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const {formatDay, formatTimeOfDay} = useDateFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const startedAt = match.startedAt ?? match.createdAt;

  async function deleteMatch(): Promise<void> {
    const deletedKeys = await dispatch(deletePastMatches([historyKey]));
    if (deletedKeys.length > 0 && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      testID="past-match"
      title={t('summary.title')}
      headerAccessory={
        <IconButton
          testID="delete-match-button"
          icon={TrashIcon}
          label={t('common.delete')}
          onPress={() => setIsDialogOpen(true)}
        />
      }>
      <Text variant="label" isCentered isFitted>
        {[
          formatDay(startedAt),
          formatTimeOfDay(startedAt),
          formatPlayingTime(match.matchFormat),
        ].join(' · ')}
      </Text>
      <MatchReport match={match} />
      <ConfirmDialog
        isVisible={isDialogOpen}
        title={t('history.deleteTitle')}
        message={t('history.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteMatch}
        onClose={() => setIsDialogOpen(false)}
      />
    </Screen>
  );
}
