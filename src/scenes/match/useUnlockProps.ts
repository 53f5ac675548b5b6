import type {TouchableProps} from 'components/Touchable';
import {useAppDispatch} from 'data/redux/hooks';
import {
  longPressRecognized,
  touchLockChanged,
} from 'data/redux/slices/interface';
import {useTranslation} from 'i18n';
import {getActionProps} from 'touch/accessibilityActions';

/** Makes a control release the touch lock on a long press, or on a screen reader's activation. */
export function useUnlockProps(): TouchableProps {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();

  function unlockTouch(): void {
    dispatch(longPressRecognized());
    dispatch(touchLockChanged(false));
  }

  return {
    label: t('match.holdToUnlock'),
    onLongPress: unlockTouch,
    ...getActionProps([
      {name: 'activate', label: t('match.unlock'), run: unlockTouch},
    ]),
  };
}
