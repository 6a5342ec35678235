import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type DownloadStatus,
  useDownloadStatus,
  useFileProgress,
  useFilmSelection,
  useRetryDownloads,
  useStorageUsage,
} from '../../hooks/downloads';
import { useFormatters } from '../../hooks/useFormatters';
import { getStoredFraction, listRequiredPaths } from '../../models/downloads';
import type { ContentBundle } from '../../services/api/generated';
import type { Tone } from '../../theme';
import {
  Button,
  Card,
  Column,
  Divider,
  Icon,
  type IconName,
  MetricRow,
  ProgressDial,
  Row,
  Text,
} from '../ui';

const APPEARANCE_BY_STATUS: Record<DownloadStatus, { icon: IconName; tone: Tone }> = {
  complete: { icon: 'checkmark-circle', tone: 'success' },
  downloading: { icon: 'cloud-download', tone: 'accent' },
  offline: { icon: 'cloud-offline', tone: 'warning' },
  storageFull: { icon: 'alert-circle', tone: 'danger' },
  downloadFailed: { icon: 'alert-circle', tone: 'warning' },
  updateFailed: { icon: 'alert-circle', tone: 'warning' },
};

export function DownloadSummary({ course }: { course: ContentBundle }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const status = useDownloadStatus();
  const usage = useStorageUsage();
  const retryDownloads = useRetryDownloads();
  const { selectedFilmIds } = useFilmSelection();
  const paths = useMemo(
    () => listRequiredPaths(course, selectedFilmIds),
    [course, selectedFilmIds],
  );
  const fraction = getStoredFraction(useFileProgress(paths));
  const { icon, tone } = APPEARANCE_BY_STATUS[status];

  return (
    <Card>
      <Column gap="sm" align="center">
        <ProgressDial width={190} fraction={fraction} tone={tone}>
          <Text variant="number" maxFontSizeMultiplier={1.1}>
            {t('common.percent', { percent: Math.floor(fraction * 100) })}
          </Text>
          <Text variant="tag" color="secondary" maxFontSizeMultiplier={1.2}>
            {t('downloads.downloaded')}
          </Text>
        </ProgressDial>
        <Row aria-live="polite">
          <Icon name={icon} color={tone} />
          <Text role="heading" variant="heading" color={tone}>
            {t(`downloads.statuses.${status}.title`)}
          </Text>
        </Row>
        <Text color="secondary" align="center">
          {t(`downloads.statuses.${status}.message`)}
        </Text>
      </Column>
      {status !== 'complete' && status !== 'downloading' && (
        <Button size="small" icon="refresh" label={t('common.retry')} onPress={retryDownloads} />
      )}
      <Divider />
      <Column>
        <MetricRow
          label={t('downloads.usedSpace')}
          value={usage ? formatBytes(usage.usedBytes) : '–'}
        />
        <MetricRow
          label={t('downloads.availableSpace')}
          value={usage ? formatBytes(usage.availableBytes) : '–'}
        />
      </Column>
    </Card>
  );
}
