import { useTranslation } from 'react-i18next';

import type { ChapterSection } from '../../models/chapters';
import { Column, DividedItems, ListItem, NumberBadge, Sheet, type SheetProps, Tag } from '../ui';

interface ContentsSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  sections: readonly ChapterSection[];
  sectionIndex: number;
  onSelect: (sectionIndex: number) => void;
}

export function ContentsSheet({
  isOpen,
  onClose,
  sections,
  sectionIndex,
  onSelect,
}: ContentsSheetProps) {
  const { t } = useTranslation();

  function selectSection(index: number): void {
    onClose();
    onSelect(index);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('theory.reader.contents')}>
      <Column>
        <DividedItems>
          {sections.map(({ title }, index) => (
            <ListItem
              key={index}
              title={title}
              leading={
                <NumberBadge value={index + 1} tone={index === sectionIndex ? 'info' : 'neutral'} />
              }
              trailing={
                index === sectionIndex && <Tag tone="info" label={t('theory.statuses.started')} />
              }
              onPress={() => selectSection(index)}
            />
          ))}
        </DividedItems>
      </Column>
    </Sheet>
  );
}
