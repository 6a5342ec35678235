import { BattlePane } from '../../../components/battles/BattlePane';
import type { ScreenProps } from '../../../navigation/routes';

export function BattleScreen({ navigation, route }: ScreenProps<'Battle'>) {
  return (
    <BattlePane
      battleId={route.params.battleId}
      onRematch={(battleId) => navigation.replace('Battle', { battleId })}
    />
  );
}
