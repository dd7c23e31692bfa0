import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../atoms/Icon';
import { Touchable } from '../../atoms/Touchable';
import { themedStyles } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import { IconWell } from './IconWell';
import { RowLayout } from './RowLayout';
import { spokenRow } from './spokenRow';

interface SwitchRowProps {
  icon?: IconName;
  title: string;
  detail?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for a thumb and for a screen reader alike. */
export function SwitchRow({
  icon,
  title,
  detail,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={spokenRow(title, detail)}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <RowLayout lead={icon && <IconWell icon={icon} />} title={title} detail={detail}>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      </RowLayout>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.well,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.ink, backgroundColor: palette.ink },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: palette.muted },
  thumbOn: { backgroundColor: palette.onInk },
}));
