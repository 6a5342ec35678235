"""A battle's status and winner, computed from its rounds and the current time."""

from milstolpe.core.clock import get_now
from milstolpe.modules.battles.models import OPEN_STATUSES, Battle, BattleRound, BattleStatus, Side


def find_submitted_round(battle: Battle, side: Side) -> BattleRound | None:
    battle_round = battle.rounds.get(side)
    return battle_round if battle_round and battle_round.score is not None else None


def get_closing_status(battle: Battle) -> BattleStatus:
    has_result = any(find_submitted_round(battle, side) for side in Side)
    return BattleStatus.FINISHED if has_result else BattleStatus.EXPIRED


def get_status(battle: Battle) -> BattleStatus:
    is_overdue = battle.status in OPEN_STATUSES and battle.expires_at <= get_now()
    return get_closing_status(battle) if is_overdue else battle.status


def get_rank(battle_round: BattleRound | None) -> tuple[int, int]:
    """The higher rank wins: by score, then by shorter time. Any score beats not playing."""
    if battle_round is None or battle_round.score is None or battle_round.duration_ms is None:
        return (-1, 0)
    return (battle_round.score, -battle_round.duration_ms)


def find_winning_side(battle: Battle) -> Side | None:
    """Return None for a draw, and for a battle that is not finished."""
    challenger_rank = get_rank(battle.rounds.get(Side.CHALLENGER))
    opponent_rank = get_rank(battle.rounds.get(Side.OPPONENT))
    if get_status(battle) is not BattleStatus.FINISHED or challenger_rank == opponent_rank:
        return None
    return Side.CHALLENGER if challenger_rank > opponent_rank else Side.OPPONENT
