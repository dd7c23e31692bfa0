import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readTally } from '@/diary/backup/readDiaryCopy';
import { plainText } from '@/domain/parser/plainText';
import { Button } from '@/shared/atoms/Button';
import { RowCard } from '@/shared/atoms/Card';
import { Text } from '@/shared/atoms/Text';
import { TextField } from '@/shared/atoms/TextField';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { MenuRow } from '@/shared/components/rows/MenuRow';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useLastBackupWords } from '@/shared/hooks/useLastBackupWords';
import { space } from '@/shared/theme/tokens';
import { TallyCard } from '../components/TallyCard';
import { useEraseEverything } from '../hooks/useEraseEverything';

export default function EraseScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const tally = useDiaryQuery(readTally);
  const lastBackup = useLastBackupWords();
  const erase = useEraseEverything();
  const [typed, setTyped] = useState('');
  const isConfirmed = plainText(typed).trim().toUpperCase() === t('backup.erase.word');

  return (
    <PushedPage
      isForm
      title={t('backup.erase.title')}
      footer={<Button label={t('backup.erase.title')} isDisabled={!isConfirmed} onPress={erase} />}
    >
      <PageScroll>
        <GroupHeading title={t('backup.erase.goes')} />
        <View style={styles.cards}>
          <TallyCard tally={tally}>
            <Text size="caption" tone="muted">
              {t('backup.erase.alsoGoes')}
            </Text>
          </TallyCard>
          <RowCard>
            <MenuRow
              icon="archive-outline"
              title={t('backup.erase.backUpFirst')}
              detail={lastBackup}
              onPress={() => router.navigate('/backup')}
            />
          </RowCard>
        </View>
        <GroupHeading title={t('backup.erase.prompt')} />
        <TextField
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          label={t('backup.erase.prompt')}
          value={typed}
          onChangeText={setTyped}
        />
      </PageScroll>
    </PushedPage>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
});
