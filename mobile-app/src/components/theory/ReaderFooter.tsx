import { useTranslation } from 'react-i18next';

import type { ChapterNarration } from '../../hooks/useChapterNarration';
import { sizes } from '../../theme';
import { NarrationBar } from '../audio/NarrationBar';
import { Button, Footer, IconButton, Row } from '../ui';

interface ReaderFooterProps {
  narration: ChapterNarration;
  isFirstSection: boolean;
  isLastSection: boolean;
  onPressContents: () => void;
  onPressPrevious: () => void;
  onPressNext: () => void;
}

export function ReaderFooter({
  narration,
  isFirstSection,
  isLastSection,
  onPressContents,
  onPressPrevious,
  onPressNext,
}: ReaderFooterProps) {
  const { t } = useTranslation();
  const { activePassage, sectionPassages } = narration;

  return (
    <Footer>
      <Row style={{ minHeight: sizes.button }}>
        <IconButton
          variant={activePassage ? 'primary' : 'outlined'}
          icon={activePassage ? 'pause' : 'volume-high-outline'}
          label={t(activePassage ? 'theory.reader.pause' : 'theory.reader.listen')}
          onPress={activePassage ? narration.pause : narration.play}
        />
        {activePassage ? (
          <NarrationBar
            passageNumber={sectionPassages.indexOf(activePassage) + 1}
            passageCount={sectionPassages.length}
            onChangeSpeed={narration.changeSpeed}
          />
        ) : (
          <>
            <IconButton icon="list" label={t('theory.reader.contents')} onPress={onPressContents} />
            <IconButton
              icon="chevron-back"
              label={t('theory.reader.previous')}
              isDisabled={isFirstSection}
              onPress={onPressPrevious}
            />
            <Button
              fill
              label={t(isLastSection ? 'theory.reader.finish' : 'theory.reader.next')}
              onPress={onPressNext}
            />
          </>
        )}
      </Row>
    </Footer>
  );
}
