import { useTranslation } from 'react-i18next';

import { ReaderText } from './ReaderText';
import { useSettings } from '../../context/SettingsContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, IconButton, Sheet, Stepper } from '../ui';

const PERCENT_RANGE = { min: 90, max: 150, step: 10 };

export function TextSizeButton() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const sheet = useDisclosure();
  const title = t('theory.reader.textSize');

  return (
    <>
      <IconButton icon="text" label={title} onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={title}>
        <ReaderText>{t('theory.reader.textSizeSample')}</ReaderText>
        <Stepper
          {...PERCENT_RANGE}
          label={title}
          value={settings.readerTextPercent}
          valueText={t('common.percent', { percent: settings.readerTextPercent })}
          onChange={(readerTextPercent) => updateSettings({ readerTextPercent })}
        />
        <Button label={t('common.done')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}
