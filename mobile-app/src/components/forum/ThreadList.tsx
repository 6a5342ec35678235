import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from './CategoryChips';
import { PostsSkeleton } from './PostsSkeleton';
import { ThreadCard } from './ThreadCard';
import { useAccount } from '../../context/AccountContext';
import { useThreads } from '../../hooks/forum';
import type { Category } from '../../services/api/generated';
import {
  Button,
  Column,
  EmptyState,
  Footer,
  ListToolbar,
  QueryBoundary,
  SearchField,
  VirtualList,
} from '../ui';

interface ThreadListProps {
  selectedThreadId: string | null;
  onSelectThread: (threadId: string) => void;
}

export function ThreadList({ selectedThreadId, onSelectThread }: ThreadListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeCategory } = useAccount();
  const [selectedCategory, setSelectedCategory] = useState<Category | null>(null);
  const category = selectedCategory ?? activeCategory ?? 'car';
  const [searchText, setSearchText] = useState('');
  const threadsQuery = useThreads(category, searchText);
  const emptyKey = searchText ? 'noMatches' : 'empty';

  return (
    <Column fill>
      <ListToolbar>
        <SearchField placeholder={t('forum.search')} onSearch={setSearchText} />
        <CategoryChips value={category} onChange={setSelectedCategory} />
      </ListToolbar>
      <QueryBoundary query={threadsQuery} skeleton={<PostsSkeleton />}>
        {(threads) => (
          <VirtualList
            // A new key starts a new selection of threads at the top.
            key={`${category}:${searchText}`}
            layout="cards"
            items={threads}
            getKey={(thread) => thread.id}
            renderItem={(thread) => (
              <ThreadCard
                thread={thread}
                isSelected={thread.id === selectedThreadId}
                onPress={() => onSelectThread(thread.id)}
              />
            )}
            emptyState={
              <EmptyState
                icon={searchText ? 'search' : 'chatbubbles'}
                title={t(`forum.${emptyKey}.title`)}
                message={t(`forum.${emptyKey}.message`)}
              />
            }
            onRefresh={threadsQuery.refetch}
            pagination={threadsQuery}
          />
        )}
      </QueryBoundary>
      <Footer avoidsKeyboard={false}>
        <Button
          size="small"
          icon="create-outline"
          label={t('forum.newThread.title')}
          onPress={() => navigation.navigate('NewThread', { category })}
        />
      </Footer>
    </Column>
  );
}
