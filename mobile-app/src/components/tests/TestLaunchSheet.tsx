import { useTranslation } from 'react-i18next';

import { FinalTestRules } from './FinalTestRules';
import type { TestLauncher } from '../../hooks/useTestLauncher';
import { countAnswers } from '../../models/runningTest';
import { UnlockActions } from '../account/UnlockActions';
import { Button, Column, Notice, Sheet, Text } from '../ui';

/** Shows the launcher's prompt. A change of prompt replaces the content of the same sheet. */
export function TestLaunchSheet({ launcher }: { launcher: TestLauncher }) {
  const { t } = useTranslation();
  const { prompt, closePrompt } = launcher;

  switch (prompt?.kind) {
    case undefined:
      return null;
    case 'unlock':
      return (
        <Sheet
          isOpen
          onClose={closePrompt}
          overline={t('tests.locked')}
          title={t('access.unlockTitle')}
        >
          <Text color="secondary">{t('access.unlockMessage')}</Text>
          <Column gap="sm">
            <UnlockActions onNavigate={closePrompt} />
          </Column>
        </Sheet>
      );
    case 'finalRules':
      return (
        <Sheet
          isOpen
          onClose={closePrompt}
          overline={t('tests.types.final')}
          title={t('tests.final.rulesTitle')}
        >
          <FinalTestRules
            limits={prompt.limits}
            onStart={(hasExtraTime) => launcher.startTest({ type: 'final', hasExtraTime })}
          />
        </Sheet>
      );
    case 'unfinishedTest':
      return (
        <Sheet
          isOpen
          onClose={closePrompt}
          overline={t(`tests.types.${prompt.test.type}`)}
          title={t('tests.unfinished.title')}
        >
          <Notice
            title={t('tests.unfinished.progress', {
              answerCount: countAnswers(prompt.test),
              questionCount: prompt.test.questions.length,
            })}
            message={t('tests.unfinished.message')}
          />
          <Column gap="sm">
            <Button
              label={t('tests.unfinished.resume')}
              onPress={() => launcher.openTest(prompt.test)}
            />
            <Button
              variant="dangerText"
              size="small"
              label={t('tests.unfinished.discard')}
              onPress={prompt.onDiscard}
            />
          </Column>
        </Sheet>
      );
  }
}
