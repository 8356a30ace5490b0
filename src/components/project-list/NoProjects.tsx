import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { buildExampleProject } from '@/lib/example/build-example-project';
import { useServices } from '@/services/services-context';
import { useSettings, useToday } from '@/state/hooks';
import { useStores } from '@/state/stores-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { useColors } from '../common/theme-context';
import { useExclusiveAction } from '../common/use-exclusive-action';
import { openProjectScreen } from '../navigation/routes';

const ILLUSTRATION_WIDTH = 220;
const ILLUSTRATION_HEIGHT = 150;
/** In a shorter window the illustration shrinks, so that the buttons stay in view. */
const FULL_SIZE_WINDOW_HEIGHT = 640;

function Illustration(): ReactNode {
  const colors = useColors();
  const scale = useWindowDimensions().height < FULL_SIZE_WINDOW_HEIGHT ? 0.66 : 1;
  return (
    <Svg
      aria-hidden
      width={ILLUSTRATION_WIDTH * scale}
      height={ILLUSTRATION_HEIGHT * scale}
      viewBox={`0 0 ${ILLUSTRATION_WIDTH} ${ILLUSTRATION_HEIGHT}`}
    >
      <Rect width={ILLUSTRATION_WIDTH} height={ILLUSTRATION_HEIGHT} rx={20} fill={colors.accentTint} />
      <Path d="M92 36h10v20M150 66h10v20" fill="none" stroke={colors.link} strokeWidth={1.5} />
      <Rect x={28} y={28} width={64} height={16} rx={5} fill={colors.accent} />
      <Rect x={84} y={58} width={66} height={16} rx={5} fill={colors.taskDone} />
      <Rect x={128} y={88} width={48} height={16} rx={5} fill={colors.taskRemaining} />
      <Path d="M182 112l10 10-10 10-10-10z" fill={colors.criticalDone} />
    </Svg>
  );
}

interface NoProjectsProps {
  onNewProject(): void;
  onImport(): void;
}

export function NoProjects({ onNewProject, onImport }: NoProjectsProps): ReactNode {
  const { clock, createId } = useServices();
  const { projectList } = useStores();
  const { currency } = useSettings();
  const today = useToday();
  const runExclusively = useExclusiveAction();

  async function openExample(): Promise<void> {
    const project = buildExampleProject({ today, currency, createdAt: clock.getTimestamp(), createId });
    await projectList.getState().addProject(project);
    openProjectScreen(project.id, 'overview');
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
      <View style={styles.message}>
        <Illustration />
        <AppText role="heading" variant="heading" style={[styles.text, styles.heading]}>
          No projects yet
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          Start a plan, or bring one in from Microsoft Project (.mpp), Primavera P6 (.xer), GanttProject, Planner or a
          spreadsheet.
        </AppText>
      </View>
      <Button label="New project" icon="add" onPress={onNewProject} />
      <Button label="Import" icon="download-outline" variant="secondary" onPress={onImport} />
      <Button label="Look around an example" variant="plain" onPress={() => runExclusively(openExample)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  heading: { marginTop: spacing.lg },
  text: { maxWidth: 340, textAlign: 'center' },
});
