import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationList } from '../../components/admin/InvitationList';
import { StaffMemberSheet } from '../../components/admin/StaffMemberSheet';
import {
  Avatar,
  Button,
  Footer,
  ListCard,
  ListItem,
  QueryBoundary,
  Screen,
  ScrollContent,
  StackHeader,
} from '../../components/ui';
import { useStaffMembers } from '../../hooks/membership';
import { useRefresh } from '../../hooks/useRefresh';
import type { StaffMemberRead } from '../../services/api/generated';

export function StaffMembersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const staffQuery = useStaffMembers();
  const refresh = useRefresh(['membership', 'schools']);
  const [selectedMember, setSelectedMember] = useState<StaffMemberRead | null>(null);

  return (
    <Screen header={<StackHeader title={t('driving.school.instructors')} />}>
      <QueryBoundary query={staffQuery}>
        {(members) => (
          <ScrollContent onRefresh={refresh}>
            <ListCard>
              {members.map((member) => (
                <ListItem
                  key={member.id}
                  title={member.displayName}
                  subtitle={t(`common.roles.${member.role}`)}
                  leading={
                    <Avatar
                      name={member.displayName}
                      tone={member.role === 'schoolAdmin' ? 'accent' : 'info'}
                    />
                  }
                  onPress={() => setSelectedMember(member)}
                />
              ))}
            </ListCard>
            <InvitationList />
          </ScrollContent>
        )}
      </QueryBoundary>
      <Footer>
        <Button
          icon="mail"
          label={t('admin.invitations.invite')}
          onPress={() => navigation.navigate('NewInvitation')}
        />
      </Footer>
      {selectedMember && (
        <StaffMemberSheet member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </Screen>
  );
}
