from sqlalchemy.orm import Mapped, mapped_column

from milstolpe.modules.content.enums import SignGroup
from milstolpe.modules.content.models.base import ContentItem, MediaPath


class RoadSign(ContentItem):
    __tablename__ = "road_signs"

    code: Mapped[str] = mapped_column(unique=True)
    group: Mapped[SignGroup]
    # The position within `group`.
    order: Mapped[int]
    name_sv: Mapped[str]
    name_en: Mapped[str]
    meaning_sv: Mapped[str]
    meaning_en: Mapped[str]
    image_path: Mapped[MediaPath]
    # A recording of the name and the meaning.
    audio_path_sv: Mapped[MediaPath | None]
    audio_path_en: Mapped[MediaPath | None]

    @property
    def media_paths(self) -> list[str | None]:
        return [self.image_path, self.audio_path_sv, self.audio_path_en]
