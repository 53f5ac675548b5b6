import type {ReactElement} from 'react';
import {BackHandler} from 'react-native';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {useAppDispatch, useMatchSelector} from 'data/redux/hooks';
import {resetMatch} from 'data/redux/thunks/history';
import {useRetainedValue} from 'hooks/useRetainedValue';
import {useTranslation} from 'i18n';

import type {MatchCommands, MatchDialogName} from '../useMatchViewModel';
import {NextPeriodDialog} from './NextPeriodDialog';

interface Props {
  /** Null while no dialog is open. */
  name: MatchDialogName | null;
  commands: MatchCommands;
}

export function MatchDialogs({name, commands}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const isSetup = useMatchSelector(match => match.status === 'setup');
  const resetMessage = useRetainedValue(
    name === 'reset'
      ? t(isSetup ? 'dialog.resetSetupMessage' : 'dialog.resetMessage')
      : null,
  );

  return (
    <>
      <NextPeriodDialog isVisible={name === 'nextPeriod'} commands={commands} />
      <ConfirmDialog
        isVisible={name === 'reset'}
        title={t('dialog.resetTitle')}
        message={resetMessage ?? ''}
        onConfirm={() => dispatch(resetMatch())}
        onClose={commands.closeDialog}
      />
      <ConfirmDialog
        isVisible={name === 'exit'}
        title={t('dialog.exitTitle')}
        message={t('dialog.exitMessage')}
        onConfirm={() => BackHandler.exitApp()}
        onClose={commands.closeDialog}
      />
    </>
  );
}
