import { useTranslation } from 'react-i18next';

import { useChecklist } from '../../hooks/training';
import { findNextStep } from '../../models/checklist';
import { IconTile, ListItem } from '../ui';

export function NextStepItem({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const checklist = useChecklist().data;

  function getTexts(): { title: string; subtitle: string } {
    if (!checklist) {
      return { title: t('driving.tabs.Checklist'), subtitle: t('home.checklistHint') };
    }
    const step = findNextStep(checklist);
    if (!step) {
      return {
        title: t('training.checklist.complete'),
        subtitle: t('training.checklist.congratulations'),
      };
    }
    return {
      title: t('home.nextStep', { title: step.title }),
      subtitle: t(
        step.ownerRole === 'student' ? 'home.ownStep' : 'training.checklist.instructorStep',
      ),
    };
  }

  return (
    <ListItem {...getTexts()} leading={<IconTile icon="flag" tone="success" />} onPress={onPress} />
  );
}
