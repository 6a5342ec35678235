import { useTranslation } from 'react-i18next';

import { ThreadView } from '../../../components/forum/ThreadView';
import { Screen, StackHeader } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';

export function ThreadScreen({ navigation, route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const { threadId } = route.params;

  return (
    <Screen header={<StackHeader title={t('forum.thread.title')} />}>
      <ThreadView key={threadId} threadId={threadId} onLeave={() => navigation.goBack()} />
    </Screen>
  );
}
