import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { buildExcerpt, type SearchEntry } from '../../models/courseSearch';
import { createSignSelection } from '../../models/signs';
import { typography } from '../../theme';
import { SignPicture } from '../signs/SignPicture';
import { IconTile, ListItem, Text } from '../ui';

const MATCH_STYLE = { fontFamily: typography.bodyStrong.fontFamily };
const ICON_SIZE = 40;

function Excerpt({ body, terms }: { body: string; terms: readonly string[] }) {
  return (
    <Text variant="caption" color="secondary">
      {buildExcerpt(body, terms).map(({ word, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant="caption" color="accent" style={MATCH_STYLE}>
            {`${word} `}
          </Text>
        ) : (
          `${word} `
        ),
      )}
    </Text>
  );
}

interface SearchResultItemProps {
  entry: SearchEntry;
  terms: readonly string[];
}

export function SearchResultItem({ entry: { target, title, body }, terms }: SearchResultItemProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function getItemProps() {
    switch (target.type) {
      case 'chapter':
        return {
          subtitle: t(
            target.chapter.isLocked ? 'theory.search.lockedChapter' : 'theory.search.chapter',
          ),
          leading: <SignPicture path={target.chapter.iconRef} size={ICON_SIZE} />,
          onPress: () => navigation.navigate('Chapter', { chapterId: target.chapter.id }),
        };
      case 'section': {
        const { chapter, sectionIndex } = target;
        return {
          subtitle: chapter.title,
          leading: <IconTile icon="book" tone="info" />,
          onPress: () => navigation.navigate('Chapter', { chapterId: chapter.id, sectionIndex }),
        };
      }
      case 'film':
        return {
          subtitle: t('films.overline', { seconds: Math.round(target.film.durationSec) }),
          leading: <IconTile icon="play-circle" tone="accent" />,
          onPress: () => navigation.navigate('Film', { filmId: target.film.id }),
        };
      case 'sign':
        return {
          subtitle: t(`signs.groups.${target.sign.group}.title`),
          leading: <SignPicture path={target.sign.imageRef} size={ICON_SIZE} />,
          onPress: () => navigation.navigate('Sign', createSignSelection(target.sign)),
        };
    }
  }

  return (
    <ListItem title={title} {...getItemProps()}>
      {body !== '' && <Excerpt body={body} terms={terms} />}
    </ListItem>
  );
}
