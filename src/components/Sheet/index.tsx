import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {XIcon} from 'components/icons';
import {Text} from 'components/Text';
import {useAndroidBack} from 'hooks/useAndroidBack';
import {useTranslation} from 'i18n';
import {BACKDROP_OPACITY, colors} from 'theme/colors';
import {MOTION_MS} from 'theme/metrics';
import {useScreenMetrics} from 'theme/useScreenMetrics';

import {styles} from './styles';

const ANIMATION_CONFIG = {duration: MOTION_MS};

// The library's own parts carry English accessibility labels; the Close button replaces them.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={BACKDROP_OPACITY}
    />
  );
}

function Background({style}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

interface Props {
  isOpen: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({isOpen, title, onClose, children}: Props): ReactElement {
  const {t} = useTranslation();
  const {contentWidth, paddingTop, paddingBottom} = useScreenMetrics();
  const modalRef = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not presented keeps it from opening again.
  const isPresented = useRef(false);

  useEffect(() => {
    if (isOpen) {
      modalRef.current?.present();
    } else if (isPresented.current) {
      modalRef.current?.dismiss();
    }
    isPresented.current = isOpen;
  }, [isOpen]);

  useAndroidBack(isOpen, onClose);

  function handleDismiss(): void {
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      topInset={paddingTop}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView>
        <View
          testID="sheet"
          onAccessibilityEscape={onClose}
          style={[styles.content, {width: contentWidth, paddingBottom}]}>
          <View style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              size={21}
              style={styles.title}>
              {title}
            </Text>
            <IconButton
              testID="sheet-close-button"
              icon={XIcon}
              color={colors.textSecondary}
              label={t('common.close')}
              onPress={onClose}
              isSingleShot
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
