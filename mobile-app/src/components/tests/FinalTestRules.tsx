import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttemptLimits } from '../../services/api/generated';
import { Button, IconTile, ListCard, Row, SwitchItem, Text } from '../ui';

const RULES = [
  { key: 'passRule', icon: 'checkmark-done', tone: 'success' },
  { key: 'timeRule', icon: 'stopwatch', tone: 'accent' },
  { key: 'flagRule', icon: 'flag', tone: 'info' },
] as const;

interface FinalTestRulesProps {
  limits: AttemptLimits;
  onStart: (hasExtraTime: boolean) => void;
}

export function FinalTestRules({ limits, onStart }: FinalTestRulesProps) {
  const { t } = useTranslation();
  const [hasExtraTime, setHasExtraTime] = useState(false);
  const values = {
    questionCount: limits.finalQuestionCount,
    passScore: limits.finalPassScore,
    minutes: hasExtraTime ? limits.finalExtendedTimeLimitMin : limits.finalTimeLimitMin,
  };

  return (
    <>
      {RULES.map(({ key, icon, tone }) => (
        <Row key={key} gap="md">
          <IconTile icon={icon} tone={tone} />
          <Text color="secondary" fill>
            {t(`tests.final.${key}`, values)}
          </Text>
        </Row>
      ))}
      <ListCard>
        <SwitchItem
          title={t('tests.final.extraTime')}
          subtitle={t('tests.final.extraTimeHint', { minutes: limits.finalExtendedTimeLimitMin })}
          isOn={hasExtraTime}
          onChange={setHasExtraTime}
        />
      </ListCard>
      <Button label={t('tests.final.start')} onPress={() => onStart(hasExtraTime)} />
    </>
  );
}
