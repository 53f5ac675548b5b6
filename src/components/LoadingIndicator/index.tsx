import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {useTranslation} from 'i18n';
import {colors} from 'theme/colors';

import {styles} from './styles';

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
