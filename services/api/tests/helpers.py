"""Functions that shorten assertions on responses and frames."""

import asyncio
import json
import re
from io import BytesIO

from PIL import Image

FRAME_TIMEOUT_SEC = 10


def get_error(response):
    """Return the status code and the error's reason."""
    return response.status_code, response.json().get("reason")


def list_values(response, field_name):
    """Return one field of every item of a list response."""
    return [item[field_name] for item in response.raise_for_status().json()["items"]]


async def list_notification_kinds(client):
    return list_values(await client.get("/notifications"), "kind")


async def receive_frame(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), FRAME_TIMEOUT_SEC))


async def exchange_frame(websocket, frame):
    """Send `frame` and return the next frame received."""
    await websocket.send(json.dumps(frame))
    return await receive_frame(websocket)


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), FRAME_TIMEOUT_SEC)
    return websocket.close_code


def build_auth_headers(token_response):
    return {"Authorization": f"Bearer {token_response.raise_for_status().json()['token']}"}


def extract_code(mails):
    """Return the code that stands on its own line in the latest mail."""
    return re.search(r"^[0-9A-Z]{6,10}$", mails[-1].body, re.MULTILINE).group()


def encode_photo():
    content = BytesIO()
    Image.new("RGB", (8, 8)).save(content, "JPEG")
    return content.getvalue()
