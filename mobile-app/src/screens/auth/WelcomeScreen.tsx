import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Logo } from '../../components/brand/Logo';
import { WelcomeHero } from '../../components/brand/WelcomeHero';
import { Button, ChipGroup, Column, Row, Text } from '../../components/ui';
import { useSettings } from '../../context/SettingsContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { LOCALE_OPTIONS } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const paddingBottom = useBottomInset();
  const isLandscape = useIsLandscape();

  return (
    <ScrollView bounces={false} contentContainerStyle={[styles.container, { paddingBottom }]}>
      {!isLandscape && (
        <View style={styles.hero}>
          <WelcomeHero />
        </View>
      )}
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
  container: { flexGrow: 1, justifyContent: 'center' },
  hero: { flexGrow: 1, minHeight: 180 },
  content: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: spacing.xxl },
  appName: { fontSize: 44, lineHeight: 50 },
});
