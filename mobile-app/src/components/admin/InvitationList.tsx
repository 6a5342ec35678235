import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationSheet } from './InvitationSheet';
import { useInvitations } from '../../hooks/membership';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { getStockholmDate } from '../../models/time';
import type { InvitationRead } from '../../services/api/generated';
import { ListCard, ListItem, QueryBoundary, Section, SectionSkeleton } from '../ui';

/** The invitations that have not been accepted. Renders nothing without any. */
export function InvitationList() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow();
  const invitationsQuery = useInvitations();
  const [selectedInvitation, setSelectedInvitation] = useState<InvitationRead | null>(null);

  function renderInvitation(invitation: InvitationRead) {
    const isExpired = new Date(invitation.expiresAt) <= now;
    const validity = isExpired
      ? t('admin.codes.statuses.expired')
      : t('admin.validUntil', {
          date: formatDate(getStockholmDate(invitation.expiresAt), 'short'),
        });

    return (
      <ListItem
        key={invitation.id}
        title={invitation.email}
        subtitle={`${t(`common.roles.${invitation.role}`)} · ${validity}`}
        titleColor={isExpired ? 'warning' : 'primary'}
        onPress={() => setSelectedInvitation(invitation)}
      />
    );
  }

  return (
    <>
      <QueryBoundary isSection query={invitationsQuery} skeleton={<SectionSkeleton rowCount={1} />}>
        {(invitations) =>
          invitations.length > 0 && (
            <Section title={t('admin.invitations.title')}>
              <ListCard>{invitations.map(renderInvitation)}</ListCard>
            </Section>
          )
        }
      </QueryBoundary>
      {selectedInvitation && (
        <InvitationSheet
          invitation={selectedInvitation}
          onClose={() => setSelectedInvitation(null)}
        />
      )}
    </>
  );
}
