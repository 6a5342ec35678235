import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReportPost } from '../../hooks/forum';
import { REPORT_REASONS } from '../../models/forum';
import { showBanner } from '../../services/banners';
import { Button, CheckMark, DividedItems, ListItem, Text } from '../ui';

export function ReportForm({ postId, onReported }: { postId: string; onReported: () => void }) {
  const { t } = useTranslation();
  const reportPost = useReportPost();
  const [selectedReason, setSelectedReason] = useState('');

  function handleSuccess(): void {
    onReported();
    showBanner('success', t('forum.report.sent'));
  }

  function sendReport(): void {
    const body = { targetId: postId, reason: selectedReason };
    reportPost.mutate({ body }, { onSuccess: handleSuccess });
  }

  return (
    <>
      <Text color="secondary">{t('forum.report.message')}</Text>
      <View role="radiogroup" aria-label={t('forum.report.reason')}>
        <DividedItems>
          {REPORT_REASONS.map((reason) => (
            <ListItem
              key={reason}
              role="radio"
              aria-checked={reason === selectedReason}
              title={t(`forum.report.reasons.${reason}`)}
              trailing={<CheckMark isChecked={reason === selectedReason} />}
              onPress={() => setSelectedReason(reason)}
            />
          ))}
        </DividedItems>
      </View>
      <Button
        label={t('forum.report.submit')}
        isDisabled={selectedReason === ''}
        isPending={reportPost.isPending}
        onPress={sendReport}
      />
    </>
  );
}
