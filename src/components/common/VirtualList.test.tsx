import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { buildProject } from '@test/builders/build-project';
import { startTransition, Suspense, use, useState, type ReactNode } from 'react';
import { Button, Text } from 'react-native';

import { getTask } from '@/lib/model/outline';
import type { Project } from '@/lib/model/types';
import { ProjectContext, useProject } from '@/state/project-context';

import { VirtualList } from './VirtualList';

const longProject = buildProject({ tasks: { Dig: 1, Pour: 1, Cure: 1 } });
const shortProject = buildProject({ tasks: { Dig: 1 } });
const pendingPromise = new Promise<null>(() => {});

function TaskName({ taskId }: { taskId: string }): ReactNode {
  return <Text>{getTask(useProject(), taskId).name}</Text>;
}

function TaskList({ project }: { project: Project }): ReactNode {
  return (
    <ProjectContext value={project}>
      <VirtualList
        testID="list"
        data={project.tasks}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <TaskName taskId={item.id} />}
      />
    </ProjectContext>
  );
}

function Pending(): ReactNode {
  return use(pendingPromise);
}

/** Its button renders the list with `shortProject` in a transition that never commits. */
function InterruptedList(): ReactNode {
  const [project, setProject] = useState(longProject);
  return (
    <Suspense>
      <Button title="Shorten" onPress={() => startTransition(() => setProject(shortProject))} />
      <TaskList project={project} />
      {project === shortProject && <Pending />}
    </Suspense>
  );
}

test('the rows stay while a transition with fewer items is pending', async () => {
  await render(<InterruptedList />);

  await act(async () => fireEvent.press(screen.getByRole('button')));
  await fireEvent(screen.getByText('Dig'), 'layout', { nativeEvent: { layout: { width: 300, height: 77 } } });

  expect(screen.getByText('Cure')).toBeOnTheScreen();
});

test('the row of a removed task never renders with the new project', async () => {
  await render(<TaskList project={longProject} />);

  await screen.rerender(<TaskList project={shortProject} />);

  expect(screen.queryByText('Cure')).toBeNull();
});
