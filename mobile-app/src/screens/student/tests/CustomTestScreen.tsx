import { useTranslation } from 'react-i18next';

import { CustomTestForm } from '../../../components/tests/CustomTestForm';
import { QueryBoundary, Screen, StackHeader } from '../../../components/ui';
import { useStudyQuery } from '../../../context/StudyContext';

export function CustomTestScreen() {
  const { t } = useTranslation();
  const studyQuery = useStudyQuery();

  return (
    <Screen hidesRetryBanner header={<StackHeader title={t('tests.types.custom')} />}>
      <QueryBoundary query={studyQuery}>
        {(study) => <CustomTestForm study={study} />}
      </QueryBoundary>
    </Screen>
  );
}
