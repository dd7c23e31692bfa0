import type { ReactElement } from 'react';
import type { IconName } from '../../atoms/Icon';
import { IconWell } from './IconWell';
import { RowLayout } from './RowLayout';

interface FactRowProps {
  icon: IconName;
  title: string;
  detail: string;
}

/** A row that only tells. */
export function FactRow({ icon, title, detail }: FactRowProps): ReactElement {
  return <RowLayout lead={<IconWell icon={icon} />} title={title} detail={detail} />;
}
