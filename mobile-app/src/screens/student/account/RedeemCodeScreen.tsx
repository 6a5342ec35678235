import { useTranslation } from 'react-i18next';

import {
  Button,
  Confetti,
  EmptyState,
  Footer,
  FormContent,
  FormTextField,
  Heading,
  IconTile,
  ListCard,
  ListItem,
  Screen,
  ScrollContent,
  StackHeader,
} from '../../../components/ui';
import { useRedeemAccessCode } from '../../../hooks/grants';
import { useApiForm } from '../../../hooks/useApiForm';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ScreenProps } from '../../../navigation/routes';
import { getErrorMessage, getErrorResponse } from '../../../services/api/errors';
import { vRedeemRequest } from '../../../services/api/generated/valibot.gen';

export function RedeemCodeScreen({ navigation }: ScreenProps<'RedeemCode'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const redeemCode = useRedeemAccessCode();
  const grant = redeemCode.data;

  function getRefusalMessage(error: unknown): string {
    const response = getErrorResponse(error);
    if (response?.reason === 'not_found') {
      return t('access.redeem.unknownCode');
    }
    if (response?.category) {
      return t('access.redeem.otherCategory', {
        category: t(`common.categories.${response.category}`).toLowerCase(),
      });
    }
    return getErrorMessage(error);
  }

  const { control, submit, isSubmitting } = useApiForm({
    schema: vRedeemRequest,
    defaultValues: { code: '' },
    fieldByReason: { expired: 'code', used: 'code', wrong_category: 'code', not_found: 'code' },
    getMessage: getRefusalMessage,
    onSubmit: (body) => redeemCode.mutateAsync({ body }),
  });

  if (grant) {
    return (
      <Screen header={<StackHeader title={t('access.redeem.title')} leadingAction="close" />}>
        <ScrollContent>
          <EmptyState
            tone="success"
            icon="lock-open"
            title={t('access.redeem.successTitle')}
            message={t('access.redeem.successMessage', {
              date: formatDate(grant.validUntil, 'withYear'),
            })}
          />
        </ScrollContent>
        <Footer>
          <Button label={t('common.continue')} onPress={navigation.goBack} />
        </Footer>
        <Confetti />
      </Screen>
    );
  }

  return (
    <Screen header={<StackHeader title={t('access.redeem.title')} />}>
      <FormContent>
        <Heading title={t('access.redeem.heading')} subtitle={t('access.redeem.subtitle')} />
        <FormTextField
          control={control}
          name="code"
          kind="code"
          label={t('access.redeem.code')}
          hint={t('access.redeem.codeHint')}
          onSubmitEditing={submit}
        />
        <ListCard>
          <ListItem
            title={t('access.benefits.chapters')}
            leading={<IconTile icon="book" tone="info" />}
          />
          <ListItem
            title={t('access.benefits.questions')}
            leading={<IconTile icon="help-circle" tone="success" />}
          />
          <ListItem
            title={t('access.benefits.tests')}
            leading={<IconTile icon="stopwatch" tone="accent" />}
          />
        </ListCard>
      </FormContent>
      <Footer>
        <Button
          icon="key"
          label={t('access.redeem.submit')}
          isPending={isSubmitting}
          onPress={submit}
        />
      </Footer>
    </Screen>
  );
}
