import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';

import {ActionButton} from 'components/ActionButton';
import {EmptyState} from 'components/EmptyState';
import {TriangleAlertIcon} from 'components/icons';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {useTranslation} from 'i18n';

export function RecoveryScene({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen testID="recovery">
      <ScrollArea
        footer={
          <ActionButton
            testID="recovery-button"
            variant="amber"
            label={t('recovery.continue')}
            onPress={() => resetErrorBoundary()}
            isFooter
            isSingleShot
          />
        }>
        <EmptyState
          icon={TriangleAlertIcon}
          title={t('recovery.title')}
          description={t('recovery.message')}
        />
      </ScrollArea>
    </Screen>
  );
}
