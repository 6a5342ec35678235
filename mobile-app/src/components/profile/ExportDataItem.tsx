import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useExportAccount } from '../../hooks/accountData';
import { IconTile, ListItem } from '../ui';

export function ExportDataItem() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mutate: exportAccount, isPending } = useExportAccount();

  return (
    <ListItem
      title={t('accountData.export.title')}
      subtitle={t(isPending ? 'accountData.export.pending' : 'accountData.export.description')}
      leading={<IconTile icon="download" />}
      trailing={
        isPending ? <ActivityIndicator aria-hidden color={colors.progress.fill} /> : undefined
      }
      disabled={isPending}
      onPress={exportAccount}
    />
  );
}
