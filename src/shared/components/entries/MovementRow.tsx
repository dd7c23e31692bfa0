import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Movement } from '@/domain/movement';
import { spokenType, symptomName, typeTitle } from '@/i18n/stoolWords';
import { Icon } from '../../atoms/Icon';
import { Touchable } from '../../atoms/Touchable';
import { useTimeWords } from '../../hooks/useTimeWords';
import { useOverlays } from '../../store/overlays';
import { TypeTile } from '../bristol/TypeMarks';
import { RowLayout } from '../rows/RowLayout';
import { spokenRow } from '../rows/spokenRow';

interface MovementRowProps {
  movement: Movement;
}

/** A movement in any list. A tap opens its Details, and its photo is never more than an icon. */
export function MovementRow({ movement }: MovementRowProps): ReactElement {
  const { t } = useTranslation();
  const openMovement = useOverlays((overlays) => overlays.openMovement);
  const time = useTimeWords().time(movement);
  const { id, bristol, colour, symptoms, note, photos } = movement;
  const hasPhoto = photos.length > 0;
  const detail = [
    colour && t(`scale.colour.${colour}`),
    ...symptoms.map((symptom) => symptomName(t, symptom)),
    note,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      label={spokenRow(
        spokenType(t, bristol),
        time,
        detail,
        hasPhoto ? t('entry.hasPhoto') : undefined,
      )}
      onPress={() => openMovement({ id })}
    >
      <RowLayout
        lead={<TypeTile type={bristol} />}
        title={typeTitle(t, bristol)}
        detail={detail}
        value={time}
        maxLines={2}
      >
        {hasPhoto && <Icon name="image-outline" size={16} tone="muted" />}
      </RowLayout>
    </Touchable>
  );
}
