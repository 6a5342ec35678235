import { useTranslation } from 'react-i18next';

import {
  InvitationButtons,
  PlayButton,
  RematchButton,
} from '../../../components/battles/BattleActions';
import { BattleAnswerCard } from '../../../components/battles/BattleAnswerCard';
import { BattleRules } from '../../../components/battles/BattleRules';
import { BattleSkeleton } from '../../../components/battles/BattleSkeleton';
import { BattleSummary } from '../../../components/battles/BattleSummary';
import { BlockRivalButton } from '../../../components/battles/BlockRivalButton';
import {
  Confetti,
  Footer,
  QueryBoundary,
  Screen,
  ScrollContent,
  Section,
  StackHeader,
} from '../../../components/ui';
import { useBattle } from '../../../hooks/battles';
import { type Battle, isPlayable } from '../../../models/battles';
import type { ScreenProps } from '../../../navigation/routes';

function renderAction(battle: Battle) {
  if (isPlayable(battle)) {
    return <PlayButton battle={battle} />;
  }
  if (battle.state === 'invitation') {
    return <InvitationButtons battle={battle} />;
  }
  if (battle.outcome && battle.rival.user) {
    return <RematchButton username={battle.rival.user.username} />;
  }
  return null;
}

export function BattleScreen({ route }: ScreenProps<'Battle'>) {
  const { t } = useTranslation();
  const battleQuery = useBattle(route.params.battleId);
  const loadedBattle = battleQuery.data?.battle;
  const rival = loadedBattle?.rival.user;
  const action = loadedBattle && renderAction(loadedBattle);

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
