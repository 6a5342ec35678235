import { useTranslation } from 'react-i18next';

import { InvitationButtons, PlayButton, RematchButton } from './BattleActions';
import { BattleAnswerCard } from './BattleAnswerCard';
import { BattleRules } from './BattleRules';
import { BattleSkeleton } from './BattleSkeleton';
import { BattleSummary } from './BattleSummary';
import { BlockRivalButton } from './BlockRivalButton';
import { useBattle } from '../../hooks/battles';
import { type Battle, isPlayable } from '../../models/battles';
import {
  Confetti,
  Footer,
  QueryBoundary,
  Screen,
  ScrollContent,
  Section,
  StackHeader,
} from '../ui';

interface BattlePaneProps {
  battleId: string;
  /** Receives the id of the new battle. */
  onRematch: (battleId: string) => void;
}

function renderAction(battle: Battle, onRematch: BattlePaneProps['onRematch']) {
  if (isPlayable(battle)) {
    return <PlayButton battle={battle} />;
  }
  if (battle.state === 'invitation') {
    return <InvitationButtons battle={battle} />;
  }
  if (battle.outcome && battle.rival.user) {
    return <RematchButton username={battle.rival.user.username} onCreated={onRematch} />;
  }
  return null;
}

/** A phone's pushed screen, or a tablet's detail pane. */
export function BattlePane({ battleId, onRematch }: BattlePaneProps) {
  const { t } = useTranslation();
  const battleQuery = useBattle(battleId);
  const loadedBattle = battleQuery.data?.battle;
  const rival = loadedBattle?.rival.user;
  const action = loadedBattle && renderAction(loadedBattle, onRematch);

  return (
    <Screen
      header={
        <StackHeader title={t('battles.battle')}>
          {rival && <BlockRivalButton rival={rival} />}
        </StackHeader>
      }
    >
      <QueryBoundary query={battleQuery} skeleton={<BattleSkeleton />}>
        {({ battle, questions }) => (
          <ScrollContent key={battle.id} onRefresh={battleQuery.refetch}>
            <BattleSummary battle={battle} />
            {!battle.self.result && <BattleRules />}
            {questions.length > 0 && (
              <Section title={t('battles.answers')}>
                {questions.map((question, index) => (
                  <BattleAnswerCard
                    key={question.id}
                    battle={battle}
                    question={question}
                    questionIndex={index}
                  />
                ))}
              </Section>
            )}
          </ScrollContent>
        )}
      </QueryBoundary>
      {action && <Footer>{action}</Footer>}
      {loadedBattle?.outcome === 'won' && <Confetti key={loadedBattle.id} />}
    </Screen>
  );
}
