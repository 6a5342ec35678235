import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ExportDataItem } from './ExportDataItem';
import { IconTile, ListCard, ListItem, Section } from '../ui';

export function AccountDataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('accountData.title')}>
      <ListCard>
        <ExportDataItem />
        <ListItem
          title={t('accountData.deletion.title')}
          titleColor="danger"
          leading={<IconTile icon="trash" tone="danger" />}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </Section>
  );
}
