import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {ActionButton} from 'components/ActionButton';
import {
  ListIcon,
  LockIcon,
  PauseIcon,
  PlayIcon,
  UndoIcon,
} from 'components/icons';
import {TileButton} from 'components/TileButton';
import {
  useAppDispatch,
  useAppSelector,
  useMatchSelector,
} from 'data/redux/hooks';
import {selectIsTouchLocked, selectUndoStepType} from 'data/redux/selectors';
import {toggleMatchClock} from 'data/redux/thunks/clock';
import {undoLastStep} from 'data/redux/thunks/undo';
import {useTranslation} from 'i18n';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import type {MatchPartProps} from '../types';
import {useUnlockProps} from '../useUnlockProps';
import {styles} from './styles';

function UndoButton(): ReactElement {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const stepType = useAppSelector(selectUndoStepType);
  return (
    <TileButton
      testID="undo-button"
      label={
        stepType
          ? t('undo.label', {step: t(`undo.step.${stepType}`)})
          : t('undo.none')
      }
      caption={t(stepType ? `undo.caption.${stepType}` : 'undo.none')}
      disabled={stepType === null}
      onPress={() => dispatch(undoLastStep())}>
      <UndoIcon size={sizes.icon} color={colors.text} />
    </TileButton>
  );
}

export const BottomBar = memo(function BottomBar({
  layout,
  commands,
}: MatchPartProps): ReactElement {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const isRunning = useMatchSelector(match => match.running);
  const unlockProps = useUnlockProps();
  const {bottomBarHeight: height, tileWidth, gap} = layout;

  if (useAppSelector(selectIsTouchLocked)) {
    return (
      <ActionButton
        testID="unlock-button"
        variant="neutral"
        icon={LockIcon}
        {...unlockProps}
        style={{height}}
      />
    );
  }
  return (
    <View style={[styles.bar, {height, gap}]}>
      <UndoButton />
      <ActionButton
        testID="clock-toggle-button"
        variant={isRunning ? 'neutral' : 'amber'}
        icon={isRunning ? PauseIcon : PlayIcon}
        label={t(isRunning ? 'clock.stop' : 'clock.start')}
        onPress={() => dispatch(toggleMatchClock())}
        isIconFilled
        isLarge
        style={{width: 2 * tileWidth + gap}}
      />
      <TileButton
        testID="log-button"
        label={t('log.title')}
        caption={t('match.log')}
        onPress={commands.openLog}
        isSingleShot>
        <ListIcon size={sizes.icon} color={colors.text} />
      </TileButton>
    </View>
  );
});
