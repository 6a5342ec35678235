from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from milstolpe.core.models import Base, CreatedAt, UuidPrimaryKey


class Editor(Base):
    """A back office account, unrelated to the app's users. `email` is stored in lower case."""

    __tablename__ = "editors"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str]
    created_at: Mapped[CreatedAt]


class EditorAuthSession(Base):
    """One sign-in in one browser. Only the browser's cookie holds the token itself."""

    __tablename__ = "editor_auth_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    editor_id: Mapped[UUID] = mapped_column(ForeignKey(Editor.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
