import { useEffect, useState } from 'react';

import { simulateFinish, type Simulation } from '@/lib/forecast/simulate-finish';
import type { Project } from '@/lib/model/types';
import { useToday } from '@/state/hooks';
import { CANCELLED } from '@/state/run-cancellable-job';
import { useJob } from '@/state/use-job';

/** Simulates the finish of `project` while `isOn`. A report quotes only a complete simulation, so it is null until then. */
export function useReportSimulation(
  project: Project,
  isOn: boolean,
): { simulation: Simulation | null; progress: number } {
  const today = useToday();
  const { runJob, cancelJob, progress } = useJob();
  const [result, setResult] = useState<{ project: Project; simulation: Simulation } | null>(null);

  useEffect(() => {
    if (!isOn) return undefined;
    void runJob(simulateFinish(project, { milestoneIndex: null, today })).then((simulation) => {
      if (simulation !== CANCELLED) setResult({ project, simulation });
    });
    return cancelJob;
  }, [project, isOn, today, runJob, cancelJob]);

  return { simulation: isOn && result?.project === project ? result.simulation : null, progress: progress ?? 0 };
}
