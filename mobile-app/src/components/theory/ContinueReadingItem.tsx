import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useReadingQuery } from '../../hooks/readingProgress';
import { splitIntoSections } from '../../models/chapters';
import { findChapterToContinue, getSectionIndex } from '../../models/readingProgress';
import { SignPicture } from '../signs/SignPicture';
import { IconTile, ListItem } from '../ui';

/** Opens the chapter to read next, or the Theory tab when there is none. */
export function ContinueReadingItem() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reading = useReadingQuery().data;
  const chapter = reading && findChapterToContinue(reading.progress, reading.chapters);

  if (!chapter) {
    return (
      <ListItem
        title={t('common.tabs.Theory')}
        subtitle={t(reading ? 'theory.continue.allRead' : 'theory.continue.browse')}
        leading={<IconTile icon="book" tone="info" />}
        onPress={() => navigation.navigate('StudentTabs', { screen: 'Theory' })}
      />
    );
  }

  const sectionIndex = getSectionIndex(reading.progress, chapter);
  const subtitle =
    sectionIndex === undefined
      ? t('theory.continue.start', { minutes: chapter.readingMin })
      : t('theory.continue.resume', {
          number: sectionIndex + 1,
          total: splitIntoSections(chapter).length,
        });

  return (
    <ListItem
      title={chapter.title}
      subtitle={subtitle}
      leading={<SignPicture path={chapter.iconRef} size={40} />}
      onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })}
    />
  );
}
