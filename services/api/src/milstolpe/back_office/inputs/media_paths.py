"""Checks the media paths of a form, including those in lists, which have no foreign key."""

from collections.abc import Iterator, Mapping

from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.back_office.inputs.validation import InvalidInputError
from milstolpe.back_office.labels import get_label
from milstolpe.modules.media.models import MediaKind
from milstolpe.modules.media.service import find_asset
from milstolpe.modules.media.storage import is_media_path

KIND_BY_FIELD_NAME = {
    "icon_path": MediaKind.IMAGE,
    "image_path": MediaKind.IMAGE,
    "poster_path": MediaKind.IMAGE,
    "audio_path_sv": MediaKind.AUDIO,
    "audio_path_en": MediaKind.AUDIO,
    "video_path": MediaKind.VIDEO,
}


def list_media_fields(
    values: Mapping[str, object], prefix: str = ""
) -> Iterator[tuple[str, str, MediaKind]]:
    """Yield (field path, media path, expected kind) for each media field that has a value."""
    for name, value in values.items():
        if name in KIND_BY_FIELD_NAME and isinstance(value, str):
            yield f"{prefix}{name}", value, KIND_BY_FIELD_NAME[name]
        elif isinstance(value, list):
            for index, item in enumerate(value):
                if isinstance(item, dict):
                    yield from list_media_fields(item, f"{prefix}{name}.{index}.")


async def check_media_paths(db_session: AsyncSession, values: Mapping[str, object]) -> None:
    """Raise InvalidInputError unless each media field holds a course file of the field's kind."""
    message_by_field = {}
    for field_path, path, kind in list_media_fields(values):
        asset = await find_asset(db_session, path=path) if is_media_path(path) else None
        if asset is None or asset.owner_id is not None or asset.kind is not kind:
            message_by_field[field_path] = f"Choose or upload a {get_label(kind).lower()}."
    if message_by_field:
        raise InvalidInputError(message_by_field)
