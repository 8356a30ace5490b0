import type { ReactNode } from 'react';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { goBack } from './routes';

/** The whole screen for a route whose record does not exist. `noun` is lower case, as in "task". */
export function MissingRecord({ noun }: { noun: string }): ReactNode {
  return (
    <Screen header={<Header title="" />}>
      <EmptyState
        icon="help-circle-outline"
        tone="neutral"
        title={`This ${noun} is no longer here`}
        message="It was deleted, or the step that added it was undone."
      >
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
