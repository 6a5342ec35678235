import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatPartnerItem, type PartnerSelection } from './ChatPartnerItem';
import { useConversations } from '../../hooks/chat';
import { useStudents } from '../../hooks/students';
import { listChatPartners } from '../../models/chat';
import { Column, EmptyState, ListToolbar, QueryBoundary, SearchField, VirtualList } from '../ui';

/** The staff member's conversations, or the school's students that match a search. */
export function StaffConversationList(selection: PartnerSelection) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  return (
    <Column fill>
      <ListToolbar>
        <SearchField placeholder={t('chat.findStudent')} onSearch={setSearchText} />
      </ListToolbar>
      {searchText ? (
        <StudentSearchResults searchText={searchText} {...selection} />
      ) : (
        <RecentConversations {...selection} />
      )}
    </Column>
  );
}

function RecentConversations(selection: PartnerSelection) {
  const { t } = useTranslation();
  const conversationsQuery = useConversations();

  return (
    <QueryBoundary query={conversationsQuery}>
      {(conversations) => (
        <VirtualList
          items={listChatPartners(conversations)}
          getKey={(partner) => partner.id}
          renderItem={(partner) => <ChatPartnerItem partner={partner} {...selection} />}
          emptyState={
            <EmptyState
              icon="chatbubbles"
              title={t('chat.noConversations.title')}
              message={t('chat.noConversations.message')}
            />
          }
          onRefresh={conversationsQuery.refetch}
          pagination={conversationsQuery}
        />
      )}
    </QueryBoundary>
  );
}

function StudentSearchResults({
  searchText,
  ...selection
}: PartnerSelection & { searchText: string }) {
  const { t } = useTranslation();
  const studentsQuery = useStudents({ q: searchText });

  return (
    <QueryBoundary query={studentsQuery}>
      {(students) => (
        <VirtualList
          items={students}
          getKey={(student) => student.id}
          renderItem={(student) => <ChatPartnerItem partner={student} {...selection} />}
          emptyState={
            <EmptyState
              icon="search"
              title={t('chat.noStudents.title')}
              message={t('chat.noStudents.message')}
            />
          }
          pagination={studentsQuery}
        />
      )}
    </QueryBoundary>
  );
}
