import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilmDownloadItem, type FilmDownloadStatus } from './FilmDownloadItem';
import { useFilmSelection, useStoredFileNames } from '../../hooks/downloads';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatters } from '../../hooks/useFormatters';
import { toggleItem } from '../../models/arrays';
import { getMediaFileName, sumFilmBytes } from '../../models/downloads';
import type { FilmRead } from '../../services/api/generated';
import { Button, ConfirmationSheet, ListCard, Section, Text } from '../ui';

export function FilmDownloads({ films }: { films: FilmRead[] }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { selectedFilmIds, selectFilms } = useFilmSelection();
  const storedFileNames = useStoredFileNames();
  const removalSheet = useDisclosure();
  const [filmsToRemove, setFilmsToRemove] = useState<FilmRead[]>([]);

  function getStatus({ id, videoRef }: FilmRead): FilmDownloadStatus {
    if (!selectedFilmIds.includes(id)) {
      return 'remote';
    }
    return storedFileNames.has(getMediaFileName(videoRef)) ? 'stored' : 'pending';
  }

  function requestRemoval(selectedFilms: FilmRead[]): void {
    setFilmsToRemove(selectedFilms);
    removalSheet.open();
  }

  function confirmRemoval(): void {
    selectFilms(selectedFilmIds.filter((id) => !filmsToRemove.some((film) => film.id === id)));
    removalSheet.close();
  }

  function handleFilmPress(film: FilmRead): void {
    if (getStatus(film) === 'stored') {
      requestRemoval([film]);
    } else {
      selectFilms(toggleItem([...selectedFilmIds], film.id));
    }
  }

  const remoteFilms = films.filter((film) => getStatus(film) === 'remote');
  const selectedFilms = films.filter((film) => getStatus(film) !== 'remote');
  const storedCount = films.filter((film) => getStatus(film) === 'stored').length;

  return (
    <Section
      title={t('films.title')}
      detail={t('downloads.films.storedCount', { stored: storedCount, total: films.length })}
    >
      <Text color="secondary">{t('downloads.films.explanation')}</Text>
      {remoteFilms.length > 0 && (
        <Button
          variant="secondary"
          size="small"
          icon="download-outline"
          label={t('downloads.films.downloadAll', { size: formatBytes(sumFilmBytes(remoteFilms)) })}
          onPress={() => selectFilms([...selectedFilmIds, ...remoteFilms.map(({ id }) => id)])}
        />
      )}
      {selectedFilms.length > 0 && (
        <Button
          variant="dangerText"
          size="small"
          icon="trash-outline"
          label={t('downloads.films.removeAll')}
          onPress={() => requestRemoval(selectedFilms)}
        />
      )}
      <ListCard>
        {films.map((film) => (
          <FilmDownloadItem
            key={film.id}
            film={film}
            status={getStatus(film)}
            onPress={() => handleFilmPress(film)}
          />
        ))}
      </ListCard>
      <ConfirmationSheet
        isDestructive
        isOpen={removalSheet.isOpen}
        title={t('downloads.films.removal.title', { count: filmsToRemove.length })}
        message={t('downloads.films.removal.message', { count: filmsToRemove.length })}
        confirmLabel={t('downloads.films.removal.confirm')}
        onConfirm={confirmRemoval}
        onClose={removalSheet.close}
      />
    </Section>
  );
}
