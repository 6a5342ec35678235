import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TrialBanner } from '../../../components/account/TrialBanner';
import { ConversationsButton } from '../../../components/chat/ConversationsButton';
import { CurrentPlanSection } from '../../../components/home/CurrentPlanSection';
import { HomeLayout } from '../../../components/home/HomeLayout';
import { NextStepItem } from '../../../components/home/NextStepItem';
import { ProgressCard } from '../../../components/home/ProgressCard';
import { UpcomingLessonCard } from '../../../components/home/UpcomingLessonCard';
import { InboxButton } from '../../../components/notifications/InboxButton';
import { ReviewItem } from '../../../components/tests/ReviewItem';
import { ContinueReadingItem } from '../../../components/theory/ContinueReadingItem';
import { ListCard, Screen, ScrollContent, TabHeader } from '../../../components/ui';
import { useAccount } from '../../../context/AccountContext';
import { useActiveCategory } from '../../../hooks/account';
import { useValidGrant } from '../../../hooks/grants';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRefresh } from '../../../hooks/useRefresh';
import { getFirstName } from '../../../models/names';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLicence } = useFormatters();
  const { displayName } = useAccount();
  const category = useActiveCategory();
  const grant = useValidGrant();
  const refresh = useRefresh(['account', 'lessons', 'notifications', 'training']);

  function openChecklist(): void {
    navigation.navigate('StudentTabs', { screen: 'Driving', params: { screen: 'Checklist' } });
  }

  return (
    <Screen
      header={
        <TabHeader
          overline={formatLicence(category)}
          title={t('home.greeting', { name: getFirstName(displayName) })}
        >
          <ConversationsButton />
          <InboxButton />
        </TabHeader>
      }
    >
      <ScrollContent isWide onRefresh={refresh}>
        <HomeLayout
          progress={<ProgressCard onPress={openChecklist} />}
          lesson={
            <>
              <UpcomingLessonCard />
              {!grant && <TrialBanner />}
            </>
          }
          shortcuts={
            <ListCard>
              <ContinueReadingItem />
              <ReviewItem />
              <NextStepItem onPress={openChecklist} />
            </ListCard>
          }
          plan={<CurrentPlanSection />}
        />
      </ScrollContent>
    </Screen>
  );
}
