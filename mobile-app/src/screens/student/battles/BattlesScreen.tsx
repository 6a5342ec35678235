import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BattleList } from '../../../components/battles/BattleList';
import { BattlePane } from '../../../components/battles/BattlePane';
import { NoSelectionState, SplitView } from '../../../components/ui';
import { useIsTablet } from '../../../hooks/useIsTablet';

export function BattlesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [selectedBattleId, setSelectedBattleId] = useState<string | null>(null);

  function openBattle(battleId: string): void {
    if (isTablet) {
      setSelectedBattleId(battleId);
    } else {
      navigation.navigate('Battle', { battleId });
    }
  }

  return (
    <SplitView
      list={
        <BattleList
          selectedBattleId={isTablet ? selectedBattleId : null}
          onSelectBattle={openBattle}
        />
      }
      detail={
        selectedBattleId ? (
          <BattlePane
            key={selectedBattleId}
            battleId={selectedBattleId}
            onRematch={setSelectedBattleId}
          />
        ) : (
          <NoSelectionState
            icon="flash-outline"
            title={t('battles.noSelection.title')}
            message={t('battles.noSelection.message')}
          />
        )
      }
    />
  );
}
