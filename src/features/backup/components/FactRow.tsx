import type { ReactElement } from 'react';
import type { IconName } from '@/shared/atoms/Icon';
import { IconWell } from '@/shared/components/rows/IconWell';
import { RowLayout } from '@/shared/components/rows/RowLayout';

interface FactRowProps {
  icon: IconName;
  title: string;
  detail: string;
}

/** A row that only tells. */
export function FactRow({ icon, title, detail }: FactRowProps): ReactElement {
  return <RowLayout lead={<IconWell icon={icon} />} title={title} detail={detail} />;
}
