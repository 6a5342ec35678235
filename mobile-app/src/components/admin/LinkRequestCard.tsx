import { useTranslation } from 'react-i18next';

import { useApproveSchoolLink } from '../../hooks/membership';
import { useFormatters } from '../../hooks/useFormatters';
import type { StudentLinkRead } from '../../services/api/generated';
import { showBanner } from '../../services/banners';
import { Avatar, Button, Card, Column, Row, Tag, Text } from '../ui';

export function LinkRequestCard({
  link,
  onReject,
}: {
  link: StudentLinkRead;
  onReject: () => void;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const approval = useApproveSchoolLink();
  // Stays true until the refetched list drops the link. The list recycles this component.
  const isApproving = !approval.isError && approval.variables?.path.link_id === link.id;

  function approveLink(): void {
    approval.mutate(
      { path: { link_id: link.id } },
      {
        onSuccess: () =>
          showBanner('success', t('admin.links.approved', { name: link.displayName })),
      },
    );
  }

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="label" color="tertiary">
          {formatDateTime(link.createdAt)}
        </Text>
        {link.activeCategory && (
          <Tag tone="info" label={t(`common.categories.${link.activeCategory}`)} />
        )}
      </Row>
      <Row gap="md">
        <Avatar name={link.displayName} size={48} tone="accent" />
        <Column fill>
          <Text variant="heading">{link.displayName}</Text>
          <Text variant="caption" color="tertiary">
            {link.email}
          </Text>
        </Column>
      </Row>
      <Row>
        <Button
          fill
          variant="secondary"
          size="small"
          label={t('admin.links.reject.action')}
          onPress={onReject}
        />
        <Button
          fill
          size="small"
          label={t('admin.links.approve')}
          isPending={isApproving}
          onPress={approveLink}
        />
      </Row>
    </Card>
  );
}
