import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useActiveCategory } from '../../hooks/account';
import { useFormatters } from '../../hooks/useFormatters';
import { ConversationsButton } from '../chat/ConversationsButton';
import { IconButton, TabHeader } from '../ui';

export function DrivingHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLicence } = useFormatters();
  const { schoolLink } = useAccount();
  const category = useActiveCategory();

  return (
    <TabHeader
      overline={schoolLink?.schoolName ?? formatLicence(category)}
      title={t('common.tabs.Driving')}
    >
      <ConversationsButton />
      {schoolLink && (
        <IconButton
          icon="call-outline"
          label={t('driving.school.title')}
          onPress={() => navigation.navigate('SchoolInfo')}
        />
      )}
    </TabHeader>
  );
}
