import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView} from 'react-native';

import {spacing} from 'theme/metrics';
import {useScreenMetrics} from 'theme/useScreenMetrics';

import {styles} from './styles';

interface Props {
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The scrolling body of a `Screen`. */
export function ScrollArea({footer, children}: Props): ReactElement {
  const {paddingTop} = useScreenMetrics();
  return (
    // Edge-to-edge Android does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={paddingTop + spacing.sm}
      style={styles.area}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer}
    </KeyboardAvoidingView>
  );
}
