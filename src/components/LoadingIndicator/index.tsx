import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {useTranslation} from 'i18n';
import {colors} from 'theme/colors';
import {spacing} from 'theme/metrics';

export function LoadingIndicator(): ReactElement {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      testID="loading-indicator"
      aria-label={t('common.loading')}
      size="large"
      color={colors.textSecondary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {flexGrow: 1, padding: spacing.lg},
});
