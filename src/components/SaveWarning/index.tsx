import type {ReactElement} from 'react';

import {IconButton} from 'components/IconButton';
import {TriangleAlertIcon} from 'components/icons';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectHasSaveFailure} from 'data/redux/selectors';
import {noticeRaised} from 'data/redux/slices/interface';
import {useTranslation} from 'i18n';
import {colors} from 'theme/colors';

/** Shows from a failed write until a write succeeds. A tap repeats the notice. */
export function SaveWarning(): ReactElement | null {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  if (!useAppSelector(selectHasSaveFailure)) {
    return null;
  }
  return (
    <IconButton
      testID="save-warning"
      icon={TriangleAlertIcon}
      color={colors.danger}
      label={t('notice.saveFailure')}
      onPress={() => dispatch(noticeRaised({type: 'saveFailure'}))}
    />
  );
}
