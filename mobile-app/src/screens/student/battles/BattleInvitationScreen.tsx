import { useTranslation } from 'react-i18next';

import { BattleRules } from '../../../components/battles/BattleRules';
import {
  Avatar,
  Button,
  ChipGroup,
  FieldFrame,
  Footer,
  FormContent,
  FormTextField,
  Icon,
  IconButton,
  ListCard,
  ListItem,
  Screen,
  StackHeader,
} from '../../../components/ui';
import { useAccount } from '../../../context/AccountContext';
import { useClosedBattles, useCreateBattle } from '../../../hooks/battles';
import { useWatch } from '../../../hooks/reactHookForm';
import { useApiForm } from '../../../hooks/useApiForm';
import { useClientId } from '../../../hooks/useClientId';
import { useShareText } from '../../../hooks/useShareText';
import { listRivalUsernames } from '../../../models/battles';
import type { ScreenProps } from '../../../navigation/routes';
import { vBattleCreate } from '../../../services/api/generated/valibot.gen';

const MAX_SUGGESTION_COUNT = 6;

export function BattleInvitationScreen({ navigation }: ScreenProps<'BattleInvitation'>) {
  const { t } = useTranslation();
  const clientId = useClientId();
  const createBattle = useCreateBattle({ isErrorHandled: true });
  const suggestions = listRivalUsernames(useClosedBattles().data ?? [])
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((value) => ({ value, label: value }));
  const { control, formState, setValue, submit, isSubmitting } = useApiForm({
    schema: vBattleCreate,
    defaultValues: { username: '' },
    fieldByReason: {
      opponent_not_found: 'username',
      opponent_blocked: 'username',
      opponent_battle_limit: 'username',
      cannot_challenge_self: 'username',
    },
    onSubmit: async (body) => {
      const battle = await createBattle.mutateAsync({ body: { ...body, clientId } });
      navigation.replace('Battle', { battleId: battle.id });
    },
  });
  const username = useWatch({ control, name: 'username' });
  const { isSubmitted } = formState;

  // The profile shows a username after an at sign, which users type along with it.
  function setUsername(text: string): void {
    setValue('username', text.trim().replace(/^@/, ''), { shouldValidate: isSubmitted });
  }

  return (
    <Screen header={<StackHeader title={t('battles.invitation.title')} />}>
      <FormContent>
        <FormTextField
          control={control}
          name="username"
          kind="username"
          label={t('battles.invitation.username')}
          hint={t('battles.invitation.usernameHint')}
          leading={<Icon name="at" size={20} color="tertiary" />}
          onChangeText={setUsername}
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
        {suggestions.length > 0 && (
          <FieldFrame label={t('battles.invitation.recent')}>
            <ChipGroup
              isScrollable
              label={t('battles.invitation.recent')}
              options={suggestions}
              value={username}
              onChange={setUsername}
            />
          </FieldFrame>
        )}
        <BattleRules />
        <OwnUsernameCard />
      </FormContent>
      <Footer>
        <Button
          icon="flash"
          label={t('battles.invitation.submit')}
          isPending={isSubmitting}
          onPress={submit}
        />
      </Footer>
    </Screen>
  );
}

function OwnUsernameCard() {
  const { t } = useTranslation();
  const { username } = useAccount();
  const shareText = useShareText();

  return (
    <ListCard>
      <ListItem
        title={username}
        subtitle={t('battles.invitation.ownUsername')}
        leading={<Avatar name={username} tone="accent" />}
        trailing={
          <IconButton
            icon="share-outline"
            label={t('battles.invitation.share')}
            onPress={() => shareText(t('battles.invitation.shareMessage', { username }))}
          />
        }
      />
    </ListCard>
  );
}
