import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { ListCard } from './ListCard';
import { ListItem } from './ListItem';
import { ScrollContent } from './ScrollContent';
import { getErrorMessage, isConnectionError } from '../../services/api/errors';

/** In a lower body the illustration would push Retry below the fold. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 400;

interface LoadErrorProps {
  error: unknown;
  onRetry: () => unknown;
}

/** The error state of a screen's whole body. */
export function LoadError({ error, onRetry }: LoadErrorProps) {
  const { t } = useTranslation();
  const [height, setHeight] = useState(MIN_HEIGHT_FOR_ILLUSTRATION);
  const isOffline = isConnectionError(error);

  return (
    <Column fill onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <ScrollContent>
        <EmptyState
          tone="warning"
          icon={isOffline ? 'cloud-offline' : 'construct'}
          illustration={height < MIN_HEIGHT_FOR_ILLUSTRATION ? false : undefined}
          title={t('common.loadFailed')}
          message={isOffline ? t('common.needsConnection') : getErrorMessage(error)}
        >
          <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </Column>
  );
}

/** The error state of one list on a screen whose other content already shows. */
export function SectionLoadError({ error, onRetry }: LoadErrorProps) {
  const { t } = useTranslation();

  return (
    <ListCard>
      <ListItem
        title={t('common.loadFailed')}
        titleColor="warning"
        subtitle={getErrorMessage(error)}
        trailing={<IconButton icon="refresh" label={t('common.retry')} onPress={onRetry} />}
      />
    </ListCard>
  );
}
