import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { LevelingPage } from '@/components/leveling/LevelingPage';
import { goBack } from '@/components/navigation/routes';
import { getOverloads } from '@/lib/analysis/resource-load';
import { DEFAULT_LEVELING_OPTIONS } from '@/lib/leveling/level-project';
import { useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';

export function LevelingScreen(): ReactNode {
  const { resourceId } = useLocalSearchParams<{ resourceId?: string }>();
  const project = useProject();
  const overloads = getOverloads(project, useToday());
  const [chosenOptions, setChosenOptions] = useState({ ...DEFAULT_LEVELING_OPTIONS, resourceId: resourceId ?? null });
  // An edit made from the preview can fix or delete the chosen resource.
  const options = useMemo(
    () =>
      overloads.some(({ resource }) => resource.id === chosenOptions.resourceId)
        ? chosenOptions
        : { ...chosenOptions, resourceId: null },
    [overloads, chosenOptions],
  );

  if (overloads.length === 0) {
    return (
      <Screen header={<Header title="Level resources" leaveButton="close" />}>
        <EmptyState icon="checkmark-circle-outline" title="Nothing to level" message="No resource is overloaded.">
          <Button label="Go back" variant="secondary" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return <LevelingPage options={options} onChangeOptions={setChosenOptions} />;
}
