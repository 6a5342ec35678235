import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerSelection } from './ChatPartnerItem';
import { ConversationView } from './ConversationView';
import { useIsTablet } from '../../hooks/useIsTablet';
import { NoSelectionState, SplitView } from '../ui';

/** Opens the selected conversation beside the list on a tablet, and on top of it on a phone. */
export function ChatSplitView({
  renderList,
}: {
  renderList: (selection: PartnerSelection) => ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [selectedPartnerId, setSelectedPartnerId] = useState<string | null>(null);

  const selection: PartnerSelection = isTablet
    ? { selectedPartnerId, onSelectPartner: setSelectedPartnerId }
    : {
        selectedPartnerId: null,
        onSelectPartner: (partnerId) => navigation.navigate('Conversation', { partnerId }),
      };

  return (
    <SplitView
      list={renderList(selection)}
      detail={
        selectedPartnerId ? (
          <ConversationView target={{ partnerId: selectedPartnerId }} />
        ) : (
          <NoSelectionState
            icon="chatbubbles-outline"
            title={t('chat.noSelection.title')}
            message={t('chat.noSelection.message')}
          />
        )
      }
    />
  );
}
