import type { ReactNode } from 'react';

import type { FileWarning } from '@/lib/formats/shared/draft';

import { SectionHeader } from '../common/SectionHeader';
import { DetailRow } from './DetailRow';

interface WarningListProps {
  title: string;
  warnings: readonly FileWarning[];
}

export function WarningList({ title, warnings }: WarningListProps): ReactNode {
  if (warnings.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={`${warnings.length}`} />
      {warnings.map(({ message, detail, subjects }, index) => (
        <DetailRow
          key={index}
          icon="alert-circle-outline"
          iconColor="amber"
          title={message}
          subtitle={detail}
          items={subjects}
          describeItem={(subject) => ({ title: subject })}
        />
      ))}
    </>
  );
}
