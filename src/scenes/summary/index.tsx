import type {ReactElement} from 'react';

import {ActionButton} from 'components/ActionButton';
import {MatchReport} from 'components/MatchReport';
import {Screen} from 'components/Screen';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectMatch} from 'data/redux/selectors';
import {resetMatch} from 'data/redux/thunks/history';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'scenes/routes';

export function SummaryScene({
  navigation,
}: SceneProps<'Summary'>): ReactElement {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const match = useAppSelector(selectMatch);

  function saveAndStartNextMatch(): void {
    // The screen stays tappable while it animates out.
    if (navigation.isFocused()) {
      navigation.popToTop();
      dispatch(resetMatch());
    }
  }

  return (
    <Screen testID="summary" title={t('summary.title')}>
      <MatchReport match={match} />
      <ActionButton
        testID="summary-save-button"
        variant="accent"
        label={t(
          match.status === 'setup'
            ? 'summary.startNext'
            : 'summary.saveAndStartNext',
        )}
        onPress={saveAndStartNextMatch}
        isFooter
        isSingleShot
      />
    </Screen>
  );
}
