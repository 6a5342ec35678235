import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { createSignSelection } from '../../../models/signs';
import type { SignRead } from '../../../services/api/generated';
import { SignPicture } from '../../signs/SignPicture';
import { ListCard, ListItem, Section } from '../../ui';

export function SignReview({ missedSigns }: { missedSigns: SignRead[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (missedSigns.length === 0) {
    return null;
  }
  return (
    <Section title={t('games.result.review')}>
      <ListCard>
        {missedSigns.map((sign) => (
          <ListItem
            key={sign.id}
            title={sign.name}
            subtitle={sign.meaning}
            leading={<SignPicture path={sign.imageRef} />}
            onPress={() => navigation.navigate('Sign', createSignSelection(sign))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
