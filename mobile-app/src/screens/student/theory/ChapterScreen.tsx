import { ChapterPane } from '../../../components/theory/ChapterPane';
import type { ScreenProps } from '../../../navigation/routes';

export function ChapterScreen({ navigation, route }: ScreenProps<'Chapter'>) {
  return (
    <ChapterPane
      chapterId={route.params.chapterId}
      initialSectionIndex={route.params.sectionIndex}
      onOpenChapter={(chapterId) => navigation.replaceParams({ chapterId })}
    />
  );
}
