import { buildExampleProject } from '@/lib/example/build-example-project';
import type { IsoDate, Project } from '@/lib/model/types';

/** The app's example project as it is on `today`, with the ID `example`. */
export function buildExample(today: IsoDate, currency = 'GBP'): Project {
  return buildExampleProject({ today, currency, createdAt: `${today}T09:00:00.000Z`, createId: () => 'example' });
}
