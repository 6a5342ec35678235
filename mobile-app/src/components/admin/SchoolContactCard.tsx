import { useTranslation } from 'react-i18next';

import type { SchoolDetail } from '../../services/api/generated';
import { Avatar, Card, Column, IconText, Row, Section, Text } from '../ui';

/** The contact details that the school's students see. */
export function SchoolContactCard({
  school,
  onEdit,
}: {
  school: SchoolDetail;
  onEdit: () => void;
}) {
  const { t } = useTranslation();

  return (
    <Section title={t('admin.contact.title')} detail={t('common.edit')} onPressDetail={onEdit}>
      <Card>
        <Row gap="md">
          <Avatar name={school.name} tone="accent" />
          <Text variant="heading" fill>
            {school.name}
          </Text>
        </Row>
        <Column gap="sm">
          <IconText icon="location" text={`${school.address}, ${school.town}`} />
          <IconText icon="call" text={school.phone} />
          <IconText icon="mail" text={school.email} />
          {school.openingHours ? <IconText icon="time" text={school.openingHours} /> : null}
        </Column>
      </Card>
    </Section>
  );
}
