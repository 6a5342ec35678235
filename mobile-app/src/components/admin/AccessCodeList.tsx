import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessCodeSheet } from './AccessCodeSheet';
import { formatAccessCode } from '../../models/accessCodes';
import type { AccessCodeRead, AccessCodeStatus } from '../../services/api/generated';
import type { Tone } from '../../theme';
import { CategoryIcon } from '../brand/CategoryIcon';
import { type ListBodyProps, ListItem, Tag, Text, VirtualList } from '../ui';

const TONE_BY_STATUS: Record<AccessCodeStatus, Tone> = {
  unused: 'accent',
  redeemed: 'success',
  expired: 'neutral',
  revoked: 'danger',
};

interface AccessCodeListProps extends ListBodyProps {
  accessCodes: AccessCodeRead[];
  onOpenBatch?: (createdAt: string) => void;
}

/** The scrolling body of a screen that lists codes. A press opens the code's sheet. */
export function AccessCodeList({ accessCodes, onOpenBatch, ...listProps }: AccessCodeListProps) {
  const { t } = useTranslation();
  const [selectedCode, setSelectedCode] = useState<AccessCodeRead | null>(null);

  function renderAccessCode(accessCode: AccessCodeRead) {
    const { buyerNote, category, code, redeemedByName, status } = accessCode;

    return (
      <ListItem
        title={formatAccessCode(code)}
        subtitle={[t(`common.categories.${category}`), buyerNote].filter(Boolean).join(' · ')}
        leading={<CategoryIcon category={category} size={26} />}
        trailing={<Tag tone={TONE_BY_STATUS[status]} label={t(`admin.codes.statuses.${status}`)} />}
        onPress={() => setSelectedCode(accessCode)}
      >
        {redeemedByName ? (
          <Text variant="caption" color="success">
            {redeemedByName}
          </Text>
        ) : null}
      </ListItem>
    );
  }

  return (
    <>
      <VirtualList
        {...listProps}
        items={accessCodes}
        getKey={(accessCode) => accessCode.id}
        renderItem={renderAccessCode}
      />
      {selectedCode && (
        <AccessCodeSheet
          accessCode={selectedCode}
          onOpenBatch={onOpenBatch}
          onClose={() => setSelectedCode(null)}
        />
      )}
    </>
  );
}
