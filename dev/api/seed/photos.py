"""A drawn picture that the seed uses in place of a photograph."""

from pathlib import Path

from PIL import Image, ImageDraw
from sqlalchemy.ext.asyncio import AsyncSession

from milstolpe.modules.media import service as media_service
from milstolpe.modules.media.photos import encode_jpeg
from milstolpe.modules.users.models import User

TREE_CENTRES = [(470, 250), (1130, 170), (1400, 290), (190, 960), (440, 1060)]


def draw_junction() -> Image.Image:
    image = Image.new("RGBA", (1600, 1200), "#A5CC8B")
    draw = ImageDraw.Draw(image)
    for colour, half_width in [("#CDD2D9", 200), ("#4A515C", 160)]:
        draw.rectangle((0, 600 - half_width, 1600, 600 + half_width), colour)
        draw.rectangle((800 - half_width, 0, 800 + half_width, 1200), colour)
    for x, y in TREE_CENTRES:
        draw.circle((x, y), 72, "#4C9A5B")
        draw.circle((x - 16, y - 16), 42, "#66B371")
    draw.rectangle((70, 110, 330, 290), "#B5493A")
    draw.rectangle((1180, 900, 1480, 1090), "#5A6372")

    draw.rounded_rectangle((835, 860, 925, 1050), 32, "#FFC21A")
    draw.rounded_rectangle((846, 905, 914, 1015), 16, "#1D2128")
    draw.rectangle((846, 935, 914, 995), "#FFC21A")
    draw.rounded_rectangle((1060, 475, 1250, 565), 32, "#3B8BEB")
    draw.rounded_rectangle((1105, 486, 1215, 554), 16, "#1D2128")
    draw.rectangle((1135, 486, 1195, 554), "#3B8BEB")
    # Pillow draws without anti-aliasing, which scaling down adds.
    return image.reduce(2)


async def seed_photo(db_session: AsyncSession, owner: User, media_directory: Path) -> str:
    """Store an upload of `owner` and return its media path."""
    asset = await media_service.store_photo(
        db_session,
        jpeg=encode_jpeg(draw_junction()),
        owner_id=owner.id,
        media_directory=media_directory,
    )
    return asset.path
