import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AccountDataSection } from '../../components/profile/AccountDataSection';
import { AccountSection } from '../../components/profile/AccountSection';
import { LicenceSection } from '../../components/profile/LicenceSection';
import { PreferencesSection } from '../../components/profile/PreferencesSection';
import {
  Avatar,
  Card,
  Column,
  IconButton,
  Row,
  Screen,
  ScrollContent,
  TabHeader,
  Text,
  TwoColumns,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useAccountQuery } from '../../hooks/account';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, username, email, role } = useAccount();
  const { refetch } = useAccountQuery();

  return (
    <Screen
      header={<TabHeader overline={t(`common.roles.${role}`)} title={t('common.tabs.Profile')} />}
    >
      <ScrollContent isWide onRefresh={refetch}>
        <TwoColumns
          left={
            <>
              <Card>
                <Row gap="md">
                  <Avatar name={displayName} size={56} tone="accent" />
                  <Column fill>
                    <Text variant="heading">{displayName}</Text>
                    <Text variant="caption" color="secondary">
                      @{username}
                    </Text>
                    <Text variant="caption" color="tertiary" numberOfLines={1}>
                      {email}
                    </Text>
                  </Column>
                  <IconButton
                    icon="create-outline"
                    label={t('profile.edit.title')}
                    onPress={() => navigation.navigate('EditAccount')}
                  />
                </Row>
              </Card>
              {role === 'student' && <LicenceSection />}
              <PreferencesSection />
            </>
          }
          right={
            <>
              <AccountSection />
              <AccountDataSection />
            </>
          }
        />
      </ScrollContent>
    </Screen>
  );
}
