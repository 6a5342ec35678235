"""Adjustments to the OpenAPI document, from which the app's client is generated."""

from collections.abc import Sequence
from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

REF_TEMPLATE = "#/components/schemas/{model}"


def get_operation_id(route: APIRoute) -> str:
    """The route function `list_schools` becomes the client's `listSchools`."""
    return route.name


def add_component_schemas(app: FastAPI, models: Sequence[type[BaseModel]]) -> None:
    """Publish `models` that no HTTP route refers to, such as WebSocket frames."""
    build_route_document = app.openapi

    def build_document() -> dict[str, Any]:
        document = build_route_document()
        _, json_schema = models_json_schema(
            [(model, "serialization") for model in models],
            ref_template=REF_TEMPLATE,
        )
        schemas = json_schema["$defs"] | document["components"]["schemas"]
        document["components"]["schemas"] = dict(sorted(schemas.items()))
        return document

    app.openapi = build_document  # type: ignore[method-assign]
