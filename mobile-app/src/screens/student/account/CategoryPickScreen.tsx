import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryCard } from '../../../components/account/CategoryCard';
import { OnboardingHeading } from '../../../components/account/OnboardingHeading';
import { Button, Column, Footer, Row, Screen, ScrollContent } from '../../../components/ui';
import { useUpdateAccount } from '../../../hooks/account';
import { CATEGORIES } from '../../../models/categories';
import type { ScreenProps } from '../../../navigation/routes';
import type { Category } from '../../../services/api/generated';

export function CategoryPickScreen({ navigation }: ScreenProps<'CategoryPick'>) {
  const { t } = useTranslation();
  const [selectedCategory, setSelectedCategory] = useState<Category>('car');
  const updateAccount = useUpdateAccount();

  function saveCategory(): void {
    updateAccount.mutate(
      { body: { activeCategory: selectedCategory } },
      { onSuccess: () => navigation.navigate('SchoolPick', { isOnboarding: true }) },
    );
  }

  return (
    <Screen>
      <ScrollContent>
        <Column gap="xl">
          <OnboardingHeading
            stepNumber={2}
            title={t('auth.categoryPick.title')}
            subtitle={t('auth.categoryPick.subtitle')}
          />
          <Row role="radiogroup" aria-label={t('profile.category')} wrap gap="md" align="stretch">
            {CATEGORIES.map((category) => (
              <CategoryCard
                key={category}
                category={category}
                isSelected={category === selectedCategory}
                onSelect={() => setSelectedCategory(category)}
              />
            ))}
          </Row>
        </Column>
      </ScrollContent>
      <Footer>
        <Button
          label={t('common.continue')}
          isPending={updateAccount.isPending}
          onPress={saveCategory}
        />
      </Footer>
    </Screen>
  );
}
