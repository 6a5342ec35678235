import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveTest } from '../../hooks/runningTest';
import type { RunningTest } from '../../models/runningTest';
import { Button, Column, Sheet, Text } from '../ui';

/** Asks whether to keep or discard `test` before a close button, back button or gesture leaves it. */
export function LeaveTestGuard({ test }: { test: RunningTest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveTest = useSaveTest();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }

  const leaveTest = (): void => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  const discardTest = (): void => {
    leaveTest();
    saveTest(null);
  };

  return (
    <Sheet isOpen title={t('tests.leave.title')} onClose={() => setBlockedAction(null)}>
      <Text color="secondary">
        {t(test.finalRules ? 'tests.leave.timedMessage' : 'tests.leave.message')}
      </Text>
      <Column gap="sm">
        <Button label={t('tests.overview.dismiss')} onPress={() => setBlockedAction(null)} />
        <Button variant="secondary" label={t('tests.leave.keep')} onPress={leaveTest} />
        <Button
          variant="dangerText"
          size="small"
          label={t('tests.leave.discard')}
          onPress={discardTest}
        />
      </Column>
    </Sheet>
  );
}
