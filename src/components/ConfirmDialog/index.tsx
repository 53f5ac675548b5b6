import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {ActionButton} from 'components/ActionButton';
import {MaxFontScaleContext, Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useRetainedValue} from 'hooks/useRetainedValue';
import {useTranslation} from 'i18n';
import {BACKDROP_OPACITY, colors} from 'theme/colors';
import {MAX_FONT_SCALE, MOTION_MS} from 'theme/metrics';
import {useScreenMetrics} from 'theme/useScreenMetrics';

import {styles} from './styles';

export interface DialogAlternative {
  label: string;
  testID: string;
  onPress(): void;
}

interface Props {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel?: string;
  alternatives?: readonly DialogAlternative[];
  onConfirm(): void;
  /** Called before `onConfirm` or an alternative, and for Cancel, Back and the backdrop. */
  onClose(): void;
  children?: ReactNode;
}

function DialogModal({
  isVisible,
  title,
  message,
  confirmLabel,
  alternatives = [],
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const frame = useSafeAreaFrame();
  const {contentWidth, contentHeight, paddingBottom} = useScreenMetrics();
  // react-native-modal treats a duration of 0 as its default.
  const durationMs = useReducedMotion() ? 1 : MOTION_MS;

  /** The modal stays tappable while it animates out, so a closed dialog must not act. */
  function closeAndRun(action: () => void): void {
    if (isVisible) {
      onClose();
      action();
    }
  }

  return (
    <Modal
      isVisible={isVisible}
      animationIn="fadeInUp"
      animationOut="fadeOut"
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={BACKDROP_OPACITY}
      deviceHeight={frame.height}
      statusBarTranslucent
      customBackdrop={
        <Touchable
          accessible={false}
          aria-hidden
          focusable={false}
          label={t('common.cancel')}
          onPress={onClose}
          isSingleShot
          style={styles.backdrop}
        />
      }
      onBackButtonPress={onClose}
      style={[styles.modal, {paddingBottom}]}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <View
          testID="dialog"
          onAccessibilityEscape={onClose}
          style={[
            styles.dialog,
            {width: contentWidth, maxHeight: contentHeight},
          ]}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color={colors.textSecondary}>{message}</Text>
            {children}
            {alternatives.length > 0 && (
              <Text variant="strong">{t('dialog.alternatives')}</Text>
            )}
            {alternatives.map(({label, testID, onPress}) => (
              <ActionButton
                key={testID}
                testID={testID}
                variant="neutral"
                label={label}
                onPress={() => closeAndRun(onPress)}
                isSingleShot
              />
            ))}
          </ScrollView>
          <View style={styles.buttons}>
            <ActionButton
              testID="dialog-cancel"
              variant="outline"
              label={t('common.cancel')}
              onPress={onClose}
              isSingleShot
              isFooter
              style={styles.button}
            />
            <ActionButton
              testID="dialog-confirm"
              variant="accent"
              label={confirmLabel ?? t('common.confirm')}
              onPress={() => closeAndRun(onConfirm)}
              isSingleShot
              isFooter
              style={styles.button}
            />
          </View>
        </View>
      </MaxFontScaleContext>
    </Modal>
  );
}

/** Renders nothing until it first opens, so that a screen does not pay for its dialogs. */
export function ConfirmDialog(props: Props): ReactElement | null {
  const hasOpened = useRetainedValue(props.isVisible || null);
  return hasOpened && <DialogModal {...props} />;
}
