import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Logo } from '../../components/brand/Logo';
import {
  Card,
  Heading,
  Row,
  Screen,
  ScrollContent,
  Section,
  StackHeader,
  Text,
} from '../../components/ui';

const TOPICS = ['content', 'privacy', 'credits'] as const;

export function AboutScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<StackHeader title={t('profile.about.title')} />} hidesRetryBanner>
      <ScrollContent>
        <Row gap="md">
          <Logo size={64} />
          <Heading
            variant="display"
            overline={t('profile.about.version', { version: Constants.expoConfig?.version })}
            title="Milstolpe"
          />
        </Row>
        {TOPICS.map((topic) => (
          <Section key={topic} title={t(`profile.about.${topic}.title`)}>
            <Card>
              <Text color="secondary">{t(`profile.about.${topic}.text`)}</Text>
            </Card>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
