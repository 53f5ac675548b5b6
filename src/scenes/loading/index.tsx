import type {ReactElement} from 'react';

import {LoadingIndicator} from 'components/LoadingIndicator';
import {Screen} from 'components/Screen';

/** Takes no input, since a change before the stored match has loaded would be lost. */
export function LoadingScene(): ReactElement {
  return (
    <Screen>
      <LoadingIndicator />
    </Screen>
  );
}
