import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAcceptBattle, useCreateBattle, useDeclineBattle } from '../../hooks/battles';
import { useClientId } from '../../hooks/useClientId';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { Battle } from '../../models/battles';
import { Button, ConfirmationSheet, Row } from '../ui';

interface BattleActionProps {
  battle: Battle;
  variant?: 'primary' | 'secondary';
  size?: 'large' | 'small';
}

export function PlayButton({ battle, ...buttonProps }: BattleActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      {...buttonProps}
      icon="flash"
      label={t(battle.state === 'started' ? 'battles.resume' : 'battles.play')}
      onPress={() => navigation.navigate('BattleRound', { battleId: battle.id })}
    />
  );
}

export function InvitationButtons({ battle, variant, size }: BattleActionProps) {
  const { t } = useTranslation();
  const acceptBattle = useAcceptBattle();
  const declineBattle = useDeclineBattle();
  const declineSheet = useDisclosure();
  const path = { battle_id: battle.id };

  return (
    <Row>
      <Button
        fill
        variant="secondary"
        size={size}
        label={t('battles.invitation.decline')}
        onPress={declineSheet.open}
      />
      <Button
        fill
        variant={variant}
        size={size}
        label={t('battles.invitation.accept')}
        isPending={acceptBattle.isPending}
        onPress={() => acceptBattle.mutate({ path })}
      />
      <ConfirmationSheet
        isDestructive
        isOpen={declineSheet.isOpen}
        title={t('battles.invitation.declineTitle')}
        message={t('battles.invitation.declineMessage')}
        confirmLabel={t('battles.invitation.decline')}
        isPending={declineBattle.isPending}
        onConfirm={() => declineBattle.mutate({ path }, { onSuccess: declineSheet.close })}
        onClose={declineSheet.close}
      />
    </Row>
  );
}

interface RematchButtonProps {
  username: string;
  onCreated: (battleId: string) => void;
}

export function RematchButton({ username, onCreated }: RematchButtonProps) {
  const { t } = useTranslation();
  const clientId = useClientId();
  const createBattle = useCreateBattle();

  function requestRematch(): void {
    createBattle.mutate({ body: { username, clientId } }, { onSuccess: ({ id }) => onCreated(id) });
  }

  return (
    <Button
      icon="refresh"
      label={t('battles.rematch')}
      isPending={createBattle.isPending}
      onPress={requestRematch}
    />
  );
}
