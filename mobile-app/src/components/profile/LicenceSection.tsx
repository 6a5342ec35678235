import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useActiveCategory, useUpdateAccount } from '../../hooks/account';
import { useValidGrant } from '../../hooks/grants';
import { useFormatters } from '../../hooks/useFormatters';
import { CATEGORIES } from '../../models/categories';
import { DownloadsItem } from '../downloads/DownloadsItem';
import { IconTile, ListCard, ListItem, Section, SelectItem, Tag } from '../ui';

export function LicenceSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatLicence } = useFormatters();
  const { schoolLink } = useAccount();
  const activeCategory = useActiveCategory();
  const grant = useValidGrant();
  const updateAccount = useUpdateAccount();

  return (
    <Section title={t('profile.sections.licence')}>
      <ListCard>
        <SelectItem
          title={t('profile.category')}
          leading={<IconTile icon="car-sport" tone="accent" />}
          options={CATEGORIES.map((value) => ({ value, label: formatLicence(value) }))}
          value={activeCategory}
          onChange={(category) => updateAccount.mutate({ body: { activeCategory: category } })}
        />
        <ListItem
          title={t('profile.school')}
          subtitle={schoolLink?.schoolName ?? t('access.chooseSchool')}
          leading={<IconTile icon="business" tone="info" />}
          trailing={
            schoolLink?.status === 'pending' ? (
              <Tag tone="warning" label={t('profile.linkPending')} />
            ) : undefined
          }
          onPress={() => navigation.navigate(schoolLink ? 'SchoolInfo' : 'SchoolPick')}
        />
        <ListItem
          title={t('access.enterCode')}
          subtitle={
            grant
              ? t('access.validUntil', { date: formatDate(grant.validUntil, 'withYear') })
              : t('access.trial')
          }
          leading={<IconTile icon="key" tone="success" />}
          onPress={() => navigation.navigate('RedeemCode')}
        />
        <DownloadsItem />
      </ListCard>
    </Section>
  );
}
