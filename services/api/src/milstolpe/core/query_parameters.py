"""A faster form of `Annotated[Model, Query()]`, for a frequent route with many parameters.

FastAPI inspects the annotation of every field on every request, also if the parameter is absent.
"""

from typing import TypeVar

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel, ValidationError

from milstolpe.core.openapi import REF_TEMPLATE

ModelT = TypeVar("ModelT", bound=BaseModel)


def parse_query(model: type[ModelT], request: Request) -> ModelT:
    """`model` must have no list field: a repeated parameter keeps only its last value."""
    try:
        return model.model_validate(dict(request.query_params))
    except ValidationError as error:
        errors = [{**details, "loc": ("query", *details["loc"])} for details in error.errors()]
        raise RequestValidationError(errors) from error


def describe_query(model: type[BaseModel]) -> dict[str, object]:
    """Build the `openapi_extra` of a route that calls `parse_query`. No field may be required."""
    properties = model.model_json_schema(ref_template=REF_TEMPLATE)["properties"]
    return {
        "parameters": [
            {"name": name, "in": "query", "required": False, "schema": schema}
            for name, schema in properties.items()
        ]
    }
