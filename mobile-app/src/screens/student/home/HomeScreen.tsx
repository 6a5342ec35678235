import { useTranslation } from 'react-i18next';

import { TrialBanner } from '../../../components/account/TrialBanner';
import { InboxButton } from '../../../components/notifications/InboxButton';
import { Screen, ScrollContent, TabHeader } from '../../../components/ui';
import { useAccount } from '../../../context/AccountContext';
import { useActiveCategory } from '../../../hooks/account';
import { useValidGrant } from '../../../hooks/grants';
import { useFormatters } from '../../../hooks/useFormatters';
import { getFirstName } from '../../../models/names';

export function HomeScreen() {
  const { t } = useTranslation();
  const { formatLicence } = useFormatters();
  const { displayName } = useAccount();
  const category = useActiveCategory();
  const grant = useValidGrant();

  return (
    <Screen
      header={
        <TabHeader
          overline={formatLicence(category)}
          title={t('home.greeting', { name: getFirstName(displayName) })}
        >
          <InboxButton />
        </TabHeader>
      }
    >
      <ScrollContent>{!grant && <TrialBanner />}</ScrollContent>
    </Screen>
  );
}
