import { useTranslation } from 'react-i18next';

import {
  Button,
  DiscardChangesGuard,
  Footer,
  FormContent,
  FormTextField,
  QueryBoundary,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useOwnSchool, useUpdateSchool } from '../../hooks/ownSchool';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import type { SchoolDetail } from '../../services/api/generated';
import { vSchoolUpdate } from '../../services/api/generated/valibot.gen';
import { showBanner } from '../../services/banners';

export function EditSchoolScreen({ navigation }: ScreenProps<'EditSchool'>) {
  const { t } = useTranslation();
  const schoolQuery = useOwnSchool();

  return (
    <Screen header={<StackHeader title={t('admin.contact.title')} />}>
      <QueryBoundary query={schoolQuery}>
        {(school) => <SchoolForm school={school} onSaved={navigation.goBack} />}
      </QueryBoundary>
    </Screen>
  );
}

function SchoolForm({ school, onSaved }: { school: SchoolDetail; onSaved: () => void }) {
  const { t } = useTranslation();
  const schoolUpdate = useUpdateSchool();
  const { name, address, town, phone, email, openingHours } = school;
  const { control, setFocus, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    schema: vSchoolUpdate,
    defaultValues: { name, address, town, phone, email, openingHours },
    onSubmit: async (body) => {
      await schoolUpdate.mutateAsync({ path: { school_id: school.id }, body });
      showBanner('success', t('common.saved'));
      onSaved();
    },
  });

  return (
    <>
      <FormContent>
        <FormTextField
          control={control}
          name="name"
          label={t('admin.contact.name')}
          onNext={() => setFocus('address')}
        />
        <FormTextField
          control={control}
          name="address"
          autoComplete="street-address"
          label={t('admin.contact.address')}
          onNext={() => setFocus('town')}
        />
        <FormTextField
          control={control}
          name="town"
          label={t('admin.contact.town')}
          onNext={() => setFocus('phone')}
        />
        <FormTextField
          control={control}
          name="phone"
          kind="phone"
          label={t('driving.school.phone')}
          hint={t('admin.contact.phoneHint')}
          onNext={() => setFocus('email')}
        />
        <FormTextField
          control={control}
          name="email"
          kind="email"
          label={t('auth.fields.email')}
          onNext={() => setFocus('openingHours')}
        />
        <FormTextField
          control={control}
          name="openingHours"
          multiline
          label={t('driving.school.openingHours')}
        />
      </FormContent>
      <Footer>
        <Button label={t('common.save')} isPending={isSubmitting} onPress={submit} />
      </Footer>
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}
