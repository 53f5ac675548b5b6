import type {ReactElement} from 'react';

import {Touchable, type TouchableProps} from 'components/Touchable';
import {useAppDispatch} from 'data/redux/hooks';
import {longPressRecognized} from 'data/redux/slices/interface';
import {useTranslation} from 'i18n';
import {getActionProps} from 'touch/accessibilityActions';

interface Props extends TouchableProps {
  onDeleteRequest(): void;
}

/** A list row on which a long press, or its accessibility action, asks for deletion. */
export function DeletableRow({
  onDeleteRequest,
  ...touchableProps
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  return (
    <Touchable
      {...touchableProps}
      onLongPress={() => {
        dispatch(longPressRecognized());
        onDeleteRequest();
      }}
      {...getActionProps([
        {name: 'delete', label: t('common.delete'), run: onDeleteRequest},
      ])}
    />
  );
}
