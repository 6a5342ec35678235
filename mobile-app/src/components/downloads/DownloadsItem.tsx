import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDownloadStatus } from '../../hooks/downloads';
import { IconTile, ListItem } from '../ui';

export function DownloadsItem() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useDownloadStatus();

  return (
    <ListItem
      title={t('theory.downloads')}
      subtitle={t(`downloads.statuses.${status}.title`)}
      leading={<IconTile icon="cloud-download" tone="info" />}
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
