import { useTranslation } from 'react-i18next';

import type { SchoolDetail } from '../../services/api/generated';
import { openEmail, openPhoneCall } from '../../services/contactLinks';
import { Avatar, Card, IconTile, ListCard, ListItem, Row, Section, Text } from '../ui';

export function SchoolDetails({ school }: { school: SchoolDetail }) {
  const { t } = useTranslation();

  return (
    <>
      <ListCard>
        <ListItem
          title={school.phone}
          subtitle={t('driving.school.phone')}
          leading={<IconTile icon="call" tone="success" />}
          onPress={() => openPhoneCall(school.phone)}
        />
        <ListItem
          title={school.email}
          subtitle={t('auth.fields.email')}
          leading={<IconTile icon="mail" tone="info" />}
          onPress={() => openEmail(school.email)}
        />
        <ListItem
          title={school.address}
          subtitle={school.town}
          leading={<IconTile icon="location" tone="accent" />}
        />
      </ListCard>
      {school.openingHours ? (
        <Section title={t('driving.school.openingHours')}>
          <Card>
            <Row gap="md">
              <IconTile icon="time" />
              <Text fill>{school.openingHours}</Text>
            </Row>
          </Card>
        </Section>
      ) : null}
      {school.instructors.length > 0 && (
        <Section title={t('driving.school.instructors')}>
          <ListCard>
            {school.instructors.map(({ id, displayName, role }) => (
              <ListItem
                key={id}
                title={displayName}
                subtitle={t(`common.roles.${role}`)}
                leading={<Avatar name={displayName} />}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
