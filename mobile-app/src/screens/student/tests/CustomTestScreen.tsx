import { useTranslation } from 'react-i18next';

import { CustomTestForm } from '../../../components/tests/CustomTestForm';
import { LockedContent } from '../../../components/theory/LockedContent';
import { QueryBoundary, Screen, StackHeader } from '../../../components/ui';
import { useStudyQuery } from '../../../context/StudyContext';

export function CustomTestScreen() {
  const { t } = useTranslation();
  const studyQuery = useStudyQuery();

  return (
    <Screen hidesRetryBanner header={<StackHeader title={t('tests.types.custom')} />}>
      <QueryBoundary query={studyQuery}>
        {(study) =>
          study.course.hasFullAccess ? <CustomTestForm study={study} /> : <LockedContent />
        }
      </QueryBoundary>
    </Screen>
  );
}
