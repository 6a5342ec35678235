import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilmDownloadItem, type FilmDownloadStatus } from './FilmDownloadItem';
import { useFilmSelection, useStoredFileNames } from '../../hooks/downloads';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatters } from '../../hooks/useFormatters';
import { toggleItem } from '../../models/arrays';
import { getMediaFileName, sumFilmBytes } from '../../models/downloads';
import type { FilmRead } from '../../services/api/generated';
import { Button, ConfirmationSheet, type ListBodyProps, Section, Text, VirtualList } from '../ui';

interface FilmDownloadListProps extends Pick<ListBodyProps, 'header' | 'onRefresh'> {
  films: FilmRead[];
}

export function FilmDownloadList({ films, header, onRefresh }: FilmDownloadListProps) {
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

  function requestRemoval(requestedFilms: FilmRead[]): void {
    setFilmsToRemove(requestedFilms);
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
      selectFilms(toggleItem(selectedFilmIds, film.id));
    }
  }

  const remoteFilms = films.filter((film) => getStatus(film) === 'remote');
  const selectedFilms = films.filter((film) => getStatus(film) !== 'remote');
  const storedCount = films.filter((film) => getStatus(film) === 'stored').length;

  const filmsHeader = films.length > 0 && (
    <Section
      title={t('films.title')}
      detail={selectedFilms.length > 0 ? t('downloads.films.removeAll') : undefined}
      onPressDetail={selectedFilms.length > 0 ? () => requestRemoval(selectedFilms) : undefined}
    >
      <Text color="secondary">
        {t('downloads.films.summary', { stored: storedCount, total: films.length })}
      </Text>
      {remoteFilms.length > 0 && (
        <Button
          variant="secondary"
          size="small"
          icon="download-outline"
          label={t('downloads.films.downloadAll', { size: formatBytes(sumFilmBytes(remoteFilms)) })}
          onPress={() => selectFilms([...selectedFilmIds, ...remoteFilms.map(({ id }) => id)])}
        />
      )}
    </Section>
  );

  return (
    <>
      <VirtualList
        items={films}
        getKey={({ id }) => id}
        renderItem={(film) => (
          <FilmDownloadItem
            film={film}
            status={getStatus(film)}
            onPress={() => handleFilmPress(film)}
          />
        )}
        header={
          <>
            {header}
            {filmsHeader}
          </>
        }
        onRefresh={onRefresh}
      />
      <ConfirmationSheet
        isDestructive
        isOpen={removalSheet.isOpen}
        title={t('downloads.films.removal.title', { count: filmsToRemove.length })}
        message={t('downloads.films.removal.message', { count: filmsToRemove.length })}
        confirmLabel={t('downloads.films.removal.confirm')}
        onConfirm={confirmRemoval}
        onClose={removalSheet.close}
      />
    </>
  );
}
