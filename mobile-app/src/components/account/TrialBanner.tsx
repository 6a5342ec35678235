import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { Card, Column, Icon, Row, Text } from '../ui';

export function TrialBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { grants, activeCategory } = useAccount();
  const hasExpiredGrant = grants.some((grant) => grant.category === activeCategory);

  return (
    <Card tone="info" onPress={() => navigation.navigate('RedeemCode')}>
      <Row gap="md">
        <Icon name="key" size={26} color="info" />
        <Column fill gap="xs">
          <Text variant="label" color="info">
            {t(hasExpiredGrant ? 'access.expired' : 'access.trial')}
          </Text>
          <Text>{t('access.trialMessage')}</Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="info" />
      </Row>
    </Card>
  );
}
