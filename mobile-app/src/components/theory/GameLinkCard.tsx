import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Game } from '../../services/api/generated';
import { IconTile, ListCard, ListItem } from '../ui';

export function GameLinkCard({ game }: { game: Game }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListCard>
      <ListItem
        title={t('theory.games.link', { title: t(`theory.games.${game}.title`) })}
        subtitle={t(`theory.games.${game}.message`)}
        leading={<IconTile icon="game-controller" tone="accent" />}
        onPress={() => navigation.navigate('Game', { game })}
      />
    </ListCard>
  );
}
