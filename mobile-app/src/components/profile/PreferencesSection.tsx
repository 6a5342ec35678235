import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useSettings } from '../../context/SettingsContext';
import { useFormatters } from '../../hooks/useFormatters';
import { LOCALE_OPTIONS } from '../../i18n';
import { APPEARANCES, AUDIO_SPEEDS } from '../../services/storage/settingsStorage';
import { IconTile, ListCard, Section, SelectItem } from '../ui';

export function PreferencesSection() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { settings, updateSettings } = useSettings();
  const isStudent = useAccount().role === 'student';

  return (
    <Section title={t('profile.sections.preferences')}>
      <ListCard>
        <SelectItem
          title={t('profile.language')}
          leading={<IconTile icon="language" />}
          options={LOCALE_OPTIONS}
          value={settings.locale}
          onChange={(locale) => updateSettings({ locale })}
        />
        <SelectItem
          title={t('profile.appearance')}
          leading={<IconTile icon="contrast" />}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`profile.appearances.${value}`),
          }))}
          value={settings.appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />
        {isStudent && (
          <SelectItem
            title={t('profile.audioSpeed')}
            leading={<IconTile icon="volume-high" />}
            options={AUDIO_SPEEDS.map((value) => ({ value, label: `${formatNumber(value)}×` }))}
            value={settings.audioSpeed}
            onChange={(audioSpeed) => updateSettings({ audioSpeed })}
          />
        )}
      </ListCard>
    </Section>
  );
}
