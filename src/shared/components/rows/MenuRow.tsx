import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../atoms/Icon';
import { Touchable } from '../../atoms/Touchable';
import { IconWell } from './IconWell';
import { RowLayout } from './RowLayout';
import { spokenRow } from './spokenRow';

interface MenuRowProps {
  icon?: IconName;
  title: string;
  detail?: string;
  value?: string;
  onPress: () => void;
}

/** A row that opens or starts something. */
export function MenuRow({ icon, title, detail, value, onPress }: MenuRowProps): ReactElement {
  return (
    <Touchable label={spokenRow(title, detail, value)} onPress={onPress}>
      <RowLayout
        lead={icon && <IconWell icon={icon} />}
        title={title}
        detail={detail}
        value={value}
      >
        <Icon name="chevron-forward" size={18} tone="muted" />
      </RowLayout>
    </Touchable>
  );
}
