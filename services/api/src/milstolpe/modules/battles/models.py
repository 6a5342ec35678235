from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, attribute_keyed_dict, mapped_column, relationship

from milstolpe.core.enums import Category
from milstolpe.core.models import JSON_DOCUMENT, Base, CreatedAt, UuidPrimaryKey
from milstolpe.modules.users.models import User

QUESTION_COUNT = 10
MAX_OPEN_BATTLE_COUNT = 5
BATTLE_DURATION = timedelta(hours=24)


class BattleStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    FINISHED = "finished"
    # Closed without a result: nobody played, or the invitation was declined.
    EXPIRED = "expired"


OPEN_STATUSES = (BattleStatus.INVITED, BattleStatus.ACTIVE)


class Side(StrEnum):
    CHALLENGER = "challenger"
    OPPONENT = "opponent"

    @property
    def opposite(self) -> "Side":
        return Side.OPPONENT if self is Side.CHALLENGER else Side.CHALLENGER


class BattleRound(Base):
    """One player's answers. `score` and `duration_ms` are null until the round is submitted."""

    __tablename__ = "battle_rounds"

    battle_id: Mapped[UUID] = mapped_column(
        ForeignKey("battles.id", ondelete="CASCADE"), primary_key=True
    )
    side: Mapped[Side] = mapped_column(primary_key=True)
    answers: Mapped[list[int | None]] = mapped_column(JSON_DOCUMENT)
    started_at: Mapped[datetime]
    score: Mapped[int | None]
    duration_ms: Mapped[int | None]


class Battle(Base):
    """`status` lags behind `expires_at` until the expiry job runs: read it by `rules.get_status`.

    A player's id is null after their account is deleted.
    """

    __tablename__ = "battles"
    __table_args__ = (Index(None, "status", "expires_at"),)

    id: Mapped[UuidPrimaryKey]
    challenger_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    opponent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    category: Mapped[Category]
    question_ids: Mapped[list[UUID]]
    status: Mapped[BattleStatus]
    is_declined: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]

    challenger: Mapped[User | None] = relationship(foreign_keys=challenger_id, lazy="raise")
    opponent: Mapped[User | None] = relationship(foreign_keys=opponent_id, lazy="raise")
    rounds: Mapped[dict[Side, BattleRound]] = relationship(
        collection_class=attribute_keyed_dict("side"),
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )

    def get_side(self, player_id: UUID) -> Side:
        return Side.CHALLENGER if player_id == self.challenger_id else Side.OPPONENT

    def get_player_id(self, side: Side) -> UUID | None:
        return self.challenger_id if side is Side.CHALLENGER else self.opponent_id
