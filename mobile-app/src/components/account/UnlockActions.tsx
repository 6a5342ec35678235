import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { Button } from '../ui';

/** The buttons of an "Unlock through your school" prompt. `onNavigate` lets a sheet close first. */
export function UnlockActions({ onNavigate }: { onNavigate?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { schoolLink } = useAccount();

  function openScreen(name: 'RedeemCode' | 'SchoolInfo' | 'SchoolPick'): void {
    onNavigate?.();
    navigation.navigate(name);
  }

  return (
    <>
      <Button icon="key" label={t('access.enterCode')} onPress={() => openScreen('RedeemCode')} />
      <Button
        variant="secondary"
        label={t(schoolLink ? 'access.contactSchool' : 'access.chooseSchool')}
        onPress={() => openScreen(schoolLink ? 'SchoolInfo' : 'SchoolPick')}
      />
    </>
  );
}
