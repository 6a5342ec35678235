import { SlotDetailPane } from '../../components/schedule/SlotDetailPane';
import type { ScreenProps } from '../../navigation/routes';

export function SlotDetailScreen({ navigation, route }: ScreenProps<'SlotDetail'>) {
  const { slotId } = route.params;

  return <SlotDetailPane key={slotId} slotId={slotId} onDeleted={navigation.goBack} />;
}
