import { useTranslation } from 'react-i18next';

import { DeleteAccountSheet } from '../../components/profile/DeleteAccountSheet';
import { ExportDataItem } from '../../components/profile/ExportDataItem';
import {
  Button,
  Footer,
  IconTile,
  ListCard,
  ListItem,
  Notice,
  Screen,
  ScrollContent,
  Section,
  StackHeader,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useDisclosure } from '../../hooks/useDisclosure';

const ICON_BY_CONSEQUENCE = {
  progress: 'stats-chart',
  bookings: 'calendar',
  access: 'key',
  schedule: 'calendar',
  school: 'business',
  messages: 'chatbubbles',
  forum: 'people',
} as const;

const CONSEQUENCES_BY_ROLE = {
  student: ['progress', 'bookings', 'access', 'messages', 'forum'],
  instructor: ['schedule', 'messages', 'forum'],
  schoolAdmin: ['school', 'schedule', 'messages', 'forum'],
} as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { role } = useAccount();
  const confirmationSheet = useDisclosure();

  return (
    <Screen header={<StackHeader title={t('accountData.deletion.title')} />}>
      <ScrollContent>
        <Notice tone="danger" icon="warning" title={t('accountData.deletion.warning')} />
        <ListCard>
          {CONSEQUENCES_BY_ROLE[role].map((consequence) => (
            <ListItem
              key={consequence}
              title={t(`accountData.consequences.${consequence}.title`)}
              subtitle={t(`accountData.consequences.${consequence}.detail`)}
              leading={<IconTile icon={ICON_BY_CONSEQUENCE[consequence]} />}
            />
          ))}
        </ListCard>
        <Section title={t('accountData.deletion.keepCopy')}>
          <ListCard>
            <ExportDataItem />
          </ListCard>
        </Section>
      </ScrollContent>
      <Footer>
        <Button
          variant="danger"
          label={t('accountData.deletion.action')}
          onPress={confirmationSheet.open}
        />
      </Footer>
      {confirmationSheet.isOpen && <DeleteAccountSheet onClose={confirmationSheet.close} />}
    </Screen>
  );
}
