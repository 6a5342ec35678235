import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui';

export function StudentChatButton({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="chatbubble-outline"
      label={t('students.message')}
      onPress={() => navigation.navigate('Conversation', { partnerId: studentId })}
    />
  );
}
