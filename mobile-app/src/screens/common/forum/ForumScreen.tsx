import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadList } from '../../../components/forum/ThreadList';
import { ThreadView } from '../../../components/forum/ThreadView';
import { NoSelectionState, SplitView } from '../../../components/ui';
import { useIsTablet } from '../../../hooks/useIsTablet';

export function ForumScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [selectedThreadId, setSelectedThreadId] = useState<string | null>(null);

  function openThread(threadId: string): void {
    if (isTablet) {
      setSelectedThreadId(threadId);
    } else {
      navigation.navigate('Thread', { threadId });
    }
  }

  return (
    <SplitView
      list={
        <ThreadList
          selectedThreadId={isTablet ? selectedThreadId : null}
          onSelectThread={openThread}
        />
      }
      detail={
        selectedThreadId ? (
          <ThreadView
            key={selectedThreadId}
            threadId={selectedThreadId}
            onLeave={() => setSelectedThreadId(null)}
          />
        ) : (
          <NoSelectionState
            icon="chatbubbles-outline"
            title={t('forum.noSelection.title')}
            message={t('forum.noSelection.message')}
          />
        )
      }
    />
  );
}
