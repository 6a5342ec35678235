import { useTranslation } from 'react-i18next';

import { NarrationHighlight } from './NarrationHighlight';
import { ReaderText } from './ReaderText';
import type { BlockPart } from '../../models/chapterPassages';
import type { TextBlock } from '../../services/api/generated';
import { ContentPicture } from '../media/ContentPicture';
import { Card, Column, Notice, Row } from '../ui';

const NOTICE_PROPS = {
  tip: { tone: 'info', icon: 'bulb' },
  warning: { tone: 'warning', icon: 'warning' },
} as const;

interface TextBlockViewProps {
  block: TextBlock;
  activePart: BlockPart | undefined;
}

function TextBlockContent({ block, activePart }: TextBlockViewProps) {
  return (
    <NarrationHighlight isActive={activePart === 'wholeBlock'}>
      <Column gap="md">
        {block.paragraphs.map(({ text, isBullet }, index) => (
          <NarrationHighlight key={index} isActive={activePart === index}>
            <Row align="flex-start" gap="md">
              {isBullet && (
                <ReaderText aria-hidden variant="prompt" color="accent">
                  •
                </ReaderText>
              )}
              <ReaderText fill>{text}</ReaderText>
            </Row>
          </NarrationHighlight>
        ))}
        {block.imageRef && (
          <NarrationHighlight isActive={activePart === 'caption'}>
            <Column gap="sm">
              <ContentPicture path={block.imageRef} label="" />
              <ReaderText variant="caption" color="secondary">
                {block.caption}
              </ReaderText>
            </Column>
          </NarrationHighlight>
        )}
      </Column>
    </NarrationHighlight>
  );
}

export function TextBlockView(props: TextBlockViewProps) {
  const { t } = useTranslation();
  const { style, heading } = props.block;
  const content = <TextBlockContent {...props} />;

  switch (style) {
    case 'tip':
    case 'warning':
      return (
        <Notice {...NOTICE_PROPS[style]} title={heading ?? t(`theory.reader.styles.${style}`)}>
          {content}
        </Notice>
      );
    case 'summary':
      return <Card>{content}</Card>;
    default:
      return content;
  }
}
