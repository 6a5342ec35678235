import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChatPartnerItem, type PartnerSelection } from './ChatPartnerItem';
import { useAccount } from '../../context/AccountContext';
import { useConversations } from '../../hooks/chat';
import { useLinkedSchool } from '../../hooks/schools';
import { listChatPartners } from '../../models/chat';
import { getLinkState } from '../../models/schoolLink';
import { Button, EmptyState, QueryBoundary, VirtualList } from '../ui';

/** The student's conversations, followed by the linked school's other instructors. */
export function StudentConversationList(selection: PartnerSelection) {
  const { schoolLink } = useAccount();
  const schoolQuery = useLinkedSchool();
  const conversationsQuery = useConversations();
  const conversations = conversationsQuery.data;
  const instructors = schoolLink?.status === 'active' ? schoolQuery.data?.instructors : [];
  const partnersQuery = {
    data: conversations && instructors && listChatPartners(conversations, instructors),
    error: conversationsQuery.error ?? schoolQuery.error,
    refetch: () => Promise.all([conversationsQuery.refetch(), schoolLink && schoolQuery.refetch()]),
  };

  return (
    <QueryBoundary query={partnersQuery}>
      {(partners) => (
        <VirtualList
          items={partners}
          getKey={(partner) => partner.id}
          renderItem={(partner) => <ChatPartnerItem partner={partner} {...selection} />}
          emptyState={<NoInstructorsState />}
          onRefresh={partnersQuery.refetch}
          pagination={conversationsQuery}
        />
      )}
    </QueryBoundary>
  );
}

function NoInstructorsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { schoolLink } = useAccount();
  const linkState = getLinkState(schoolLink);

  return (
    <EmptyState
      icon="chatbubbles"
      title={t('chat.noInstructors.title')}
      message={t(`chat.noInstructors.${linkState}`, { school: schoolLink?.schoolName })}
    >
      {linkState === 'noSchool' && (
        <Button
          label={t('chat.noInstructors.chooseSchool')}
          onPress={() => navigation.navigate('SchoolPick')}
        />
      )}
    </EmptyState>
  );
}
