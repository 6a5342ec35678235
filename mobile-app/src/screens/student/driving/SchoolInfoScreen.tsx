import { useTranslation } from 'react-i18next';

import { SchoolDetails } from '../../../components/driving/SchoolDetails';
import { SchoolLinkActions } from '../../../components/driving/SchoolLinkActions';
import { BookingEmptyState, BookingPromptCard } from '../../../components/lessons/BookingPrompt';
import {
  Avatar,
  Button,
  Column,
  Footer,
  Heading,
  QueryBoundary,
  Row,
  Screen,
  ScrollContent,
  StackHeader,
} from '../../../components/ui';
import { useAccount } from '../../../context/AccountContext';
import { useLinkedSchool } from '../../../hooks/schools';
import { useRefresh } from '../../../hooks/useRefresh';
import type { SchoolLinkRead } from '../../../services/api/generated';
import { openPhoneCall } from '../../../services/contactLinks';

export function SchoolInfoScreen() {
  const { t } = useTranslation();
  const { schoolLink } = useAccount();

  return (
    <Screen header={<StackHeader title={t('driving.school.title')} />}>
      {schoolLink ? <LinkedSchool link={schoolLink} /> : <BookingEmptyState />}
    </Screen>
  );
}

function LinkedSchool({ link }: { link: SchoolLinkRead }) {
  const { t } = useTranslation();
  const schoolQuery = useLinkedSchool();
  const refresh = useRefresh(['account', 'schools']);
  const phone = schoolQuery.data?.phone ?? link.schoolPhone;

  return (
    <>
      <QueryBoundary query={schoolQuery}>
        {(school) => (
          <ScrollContent onRefresh={refresh}>
            <Row gap="md">
              <Avatar name={school.name} size={56} tone="accent" />
              <Column fill>
                <Heading overline={school.town} title={school.name} />
              </Column>
            </Row>
            {link.status === 'pending' && <BookingPromptCard />}
            <SchoolDetails school={school} />
            <SchoolLinkActions link={link} />
          </ScrollContent>
        )}
      </QueryBoundary>
      <Footer>
        <Button
          icon="call"
          label={t('driving.school.call', { phone })}
          onPress={() => openPhoneCall(phone)}
        />
      </Footer>
    </>
  );
}
