import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { getEditImpact } from '@/lib/analysis/impact/edit-impact';
import { getWbsCodes } from '@/lib/model/outline';
import type { ScheduledTask } from '@/lib/schedule/types';
import { ProjectContext, useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DeferredContent } from '../common/DeferredContent';
import { FieldError } from '../common/FieldError';
import { Header } from '../common/Header';
import { NotesSection } from '../common/NotesSection';
import { Screen, ScreenScrollView } from '../common/Screen';
import { CustomFieldsSection } from '../custom-fields/CustomFieldsSection';
import { LinksSection } from '../dependencies/LinksSection';
import { ImpactPreview } from '../impact/ImpactPreview';
import { TaskLogSection } from '../log/TaskLogSection';
import { AssignmentsSection } from '../resources/AssignmentsSection';
import { DatesCard } from './DatesCard';
import { OptionalFields } from './OptionalFields';
import { ProgressSection } from './ProgressSection';
import { ScheduleFields } from './ScheduleFields';
import { TaskHeading } from './TaskHeading';
import { useTaskForm } from './use-task-form';

/** Where a refused save scrolls to. Other fields are at the top. */
const SECTIONS_BY_FIELD: Partial<Record<string, 'options' | 'progress'>> = {
  fixedCost: 'options',
  actualFixedCost: 'options',
  code: 'options',
  percentComplete: 'progress',
  actualStart: 'progress',
  actualFinish: 'progress',
};

interface TaskEditorProps {
  node: ScheduledTask;
}

export function TaskEditor({ node }: TaskEditorProps): ReactNode {
  const { task } = node;
  const project = useProject();
  const form = useTaskForm(task);
  const { preview, refusal } = form;
  const [isExpanded, setIsExpanded] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const sectionTopsRef = useRef({ options: 0, progress: 0 });

  useEffect(() => {
    const [firstField] = Object.keys(refusal?.fieldErrors ?? {});
    if (firstField === undefined) return;
    const section = SECTIONS_BY_FIELD[firstField];
    scrollRef.current?.scrollTo({ y: section === undefined ? 0 : sectionTopsRef.current[section] });
  }, [refusal]);

  const title = `Task ${getWbsCodes(project.tasks)[node.index]}`;
  const { finishDelayDays, moves } = getEditImpact(project, preview.project);
  // The dates card already shows how this task moves.
  const hasWiderImpact = finishDelayDays !== 0 || moves.some(({ after }) => after.task.id !== task.id);
  // Imported values follow the links and progress, unless "More options" is expanded.
  const customFields = (
    <CustomFieldsSection texts={form.customTexts} isExpanded={isExpanded} onChange={form.changeCustomTexts} />
  );
  return (
    <Screen
      header={<Header title={title} leaveButton="close" onSave={form.saveTask} />}
      // In the footer it stays in view for every field, and causes no layout shift when it appears.
      footer={
        hasWiderImpact && (
          <Card>
            <ImpactPreview project={project} editedProject={preview.project} />
          </Card>
        )
      }
    >
      <ScreenScrollView ref={scrollRef}>
        <TaskHeading savedTask={task} form={form} />
        <DatesCard form={form} />
        <FieldError message={form.formError} style={styles.formError} />
        <DeferredContent>
          <ScheduleFields node={node} form={form} />
          <View
            onLayout={({ nativeEvent }) => {
              sectionTopsRef.current.options = nativeEvent.layout.y;
            }}
          >
            <OptionalFields savedTask={task} form={form} isExpanded={isExpanded} onExpand={() => setIsExpanded(true)} />
          </View>
          {isExpanded && customFields}
          <LinksSection taskId={task.id} otherEnd="predecessor" />
          <LinksSection taskId={task.id} otherEnd="successor" />
          <ProjectContext value={preview.node.task.id === task.id ? preview.project : project}>
            <AssignmentsSection taskId={task.id} />
          </ProjectContext>
          <View
            onLayout={({ nativeEvent }) => {
              sectionTopsRef.current.progress = nativeEvent.layout.y;
            }}
          >
            <ProgressSection node={node} form={form} />
          </View>
          {!isExpanded && customFields}
          <NotesSection
            notes={form.texts.notes}
            placeholder="Anything to remember about this task"
            onChange={(notes) => form.changeText({ notes })}
          />
          <TaskLogSection taskId={task.id} />
          <Button
            label={`Delete ${task.type}`}
            icon="trash-outline"
            variant="destructive"
            onPress={form.deleteTask}
            style={styles.deleteButton}
          />
        </DeferredContent>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  formError: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  deleteButton: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
});
