import orjson
from fastapi.responses import JSONResponse

JsonObject = dict[str, object]


class UnvalidatedJsonResponse(JSONResponse):
    """Bypasses the route's response model. UUIDs and instants get the same format as in a model."""

    def render(self, content: object) -> bytes:
        return orjson.dumps(content, option=orjson.OPT_UTC_Z)
