import { useEffect, useState } from 'react';

import type { MilestoneIndex } from '@/lib/forecast/driving-tasks';
import { simulateFinish, type Simulation } from '@/lib/forecast/simulate-finish';
import type { Project } from '@/lib/model/types';
import { useToday } from '@/state/hooks';
import { CANCELLED } from '@/state/run-cancellable-job';
import { useJob } from '@/state/use-job';

/** With fewer runs, sampling noise would dominate the histogram. */
const FIRST_PICTURE_RUN_COUNT = 20;
const RUNS_PER_PICTURE = 100;

interface SimulationState {
  /** The completed runs; null before the first partial result. */
  simulation: Simulation | null;
  isRunning: boolean;
  stopRuns(): void;
  restartRuns(): void;
}

/** Simulates `project`, and again whenever it changes. The previous result is returned until the next is available. */
export function useSimulation(project: Project, milestoneIndex: MilestoneIndex): SimulationState {
  const today = useToday();
  const { runJob, cancelJob, progress } = useJob();
  const [simulation, setSimulation] = useState<Simulation | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    let runCount = 0;
    const job = simulateFinish(project, { milestoneIndex, today }, (getSimulation) => {
      runCount++;
      if (runCount === FIRST_PICTURE_RUN_COUNT || runCount % RUNS_PER_PICTURE === 0) setSimulation(getSimulation());
    });
    void runJob(job).then((result) => {
      if (result !== CANCELLED) setSimulation(result);
    });
  }, [project, milestoneIndex, today, restartCount, runJob]);

  return {
    simulation,
    isRunning: progress !== null,
    stopRuns: cancelJob,
    restartRuns: () => setRestartCount(restartCount + 1),
  };
}
