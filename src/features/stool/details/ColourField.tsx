import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STOOL_COLOURS, type StoolColour } from '@/domain/movement';
import { Chip } from '@/shared/atoms/Chip';
import { ChipCloud } from '@/shared/atoms/ChipGroups';
import { GroupHeading } from '@/shared/components/page/GroupHeading';

interface ColourFieldProps {
  value: StoolColour | null;
  onChange: (colour: StoolColour | null) => void;
}

/** Colours are words, never swatches. A second tap takes the answer back. */
export function ColourField({ value, onChange }: ColourFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <GroupHeading title={t('stool.field.colour')} />
      <ChipCloud>
        {STOOL_COLOURS.map((colour) => (
          <Chip
            key={colour}
            text={t(`scale.colour.${colour}`)}
            isSelected={colour === value}
            onPress={() => onChange(colour === value ? null : colour)}
          />
        ))}
      </ChipCloud>
    </View>
  );
}
