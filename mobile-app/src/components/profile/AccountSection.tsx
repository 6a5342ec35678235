import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/auth';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ConfirmationSheet, IconTile, ListCard, ListItem, Section } from '../ui';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const signOutSheet = useDisclosure();

  return (
    <Section title={t('profile.sections.account')}>
      <ListCard>
        <ListItem
          title={t('blocking.title')}
          leading={<IconTile icon="ban" />}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListItem
          title={t('profile.changePassword.title')}
          leading={<IconTile icon="lock-closed" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListItem
          title={t('profile.about.title')}
          leading={<IconTile icon="information-circle" />}
          onPress={() => navigation.navigate('About')}
        />
        <ListItem
          title={t('profile.signOut.action')}
          leading={<IconTile icon="log-out" />}
          onPress={signOutSheet.open}
        />
      </ListCard>
      <ConfirmationSheet
        isOpen={signOutSheet.isOpen}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.action')}
        onConfirm={signOut}
        onClose={signOutSheet.close}
      />
    </Section>
  );
}
