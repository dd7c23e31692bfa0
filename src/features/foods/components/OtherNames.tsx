import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { forgetAlias } from '@/diary/foods/writeFoods';
import type { EatenFood } from '@/domain/foods/ranking';
import { Chip } from '@/shared/atoms/Chip';
import { ChipCloud } from '@/shared/atoms/ChipGroups';
import { Footnote } from '@/shared/atoms/Footnote';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { useDiaryWrite } from '@/shared/hooks/useDiaryWrite';
import { useServices } from '@/shared/providers/ServicesContext';

interface OtherNamesProps {
  food: EatenFood;
}

/** A food's aliases. Forgetting one frees a name that a rename or a merge took by mistake. */
export function OtherNames({ food: { name, aliases } }: OtherNamesProps): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const write = useDiaryWrite();

  async function handleForget(alias: string): Promise<void> {
    const question = t('foods.aliases.question', { returnObjects: true, alias, name });
    if (await feedback.confirm(question)) write((diary) => forgetAlias(diary, alias));
  }

  return (
    <View>
      <GroupHeading title={t('foods.aliases.title')} />
      <ChipCloud>
        {aliases.map((alias) => (
          <Chip
            key={alias}
            icon="close"
            text={alias}
            label={t('foods.aliases.forget', { alias })}
            onPress={() => handleForget(alias)}
          />
        ))}
      </ChipCloud>
      <Footnote>{t('foods.aliases.note', { name })}</Footnote>
    </View>
  );
}
