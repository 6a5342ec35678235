import { useTranslation } from 'react-i18next';

import { useIsSchoolAdmin } from '../../hooks/ownSchool';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { StudentDetail } from '../../services/api/generated';
import { openEmail } from '../../services/contactLinks';
import { LinkRemovalSheet } from '../admin/LinkRemovalSheet';
import { IconTile, ListCard, ListItem, Section } from '../ui';

/** The student's e-mail address and, for an admin, the action that ends the school link. */
export function StudentEnrolment({
  student,
  onLinkEnded,
}: {
  student: StudentDetail;
  onLinkEnded: () => void;
}) {
  const { t } = useTranslation();
  const isAdmin = useIsSchoolAdmin();
  const sheet = useDisclosure();

  return (
    <Section title={t('students.enrolment')}>
      <ListCard>
        <ListItem
          title={t('auth.fields.email')}
          subtitle={student.email}
          leading={<IconTile icon="mail" tone="info" />}
          onPress={() => openEmail(student.email)}
        />
        {isAdmin && (
          <ListItem
            title={t('admin.links.end.action')}
            titleColor="danger"
            leading={<IconTile icon="exit" tone="danger" />}
            onPress={sheet.open}
          />
        )}
      </ListCard>
      {sheet.isOpen && (
        <LinkRemovalSheet
          action="end"
          linkId={student.linkId}
          studentName={student.displayName}
          onClose={sheet.close}
          onRemoved={onLinkEnded}
        />
      )}
    </Section>
  );
}
