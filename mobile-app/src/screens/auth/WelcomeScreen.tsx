import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Logo } from '../../components/brand/Logo';
import { RoadHero } from '../../components/brand/RoadHero';
import { Button, ChipGroup, Column, Row, Text } from '../../components/ui';
import { useSettings } from '../../context/SettingsContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { LOCALE_OPTIONS } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const paddingBottom = useBottomInset();

  return (
    <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
      <View style={styles.hero}>
        <RoadHero category="car" framing="full" doneStepCount={1} stepCount={4} />
      </View>
      <Column gap="xxl" style={styles.content}>
        <Column gap="md">
          <Row gap="md">
            <Logo size={44} />
            <Text role="heading" variant="display" allowFontScaling={false} style={styles.appName}>
              Milstolpe
            </Text>
          </Row>
          <Text variant="reader" color="secondary">
            {t('auth.welcome.tagline')}
          </Text>
        </Column>
        <Column gap="md">
          <Button label={t('auth.welcome.start')} onPress={() => navigation.navigate('SignUp')} />
          <Button
            variant="secondary"
            label={t('auth.signIn.title')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            variant="text"
            size="small"
            label={t('invitation.link')}
            onPress={() => navigation.navigate('Invitation')}
          />
          <Column align="center">
            <ChipGroup
              label={t('profile.language')}
              options={LOCALE_OPTIONS}
              value={settings.locale}
              onChange={(locale) => updateSettings({ locale })}
            />
          </Column>
        </Column>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 180 },
  content: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: spacing.xxl },
  appName: { fontSize: 44, lineHeight: 50 },
});
