from typing import Any

from fastapi import FastAPI
from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from hereabouts.core.errors import Problem
from hereabouts.features.realtime.schemas import ClientEvent, ServerEvent

# Schemas that no route signature names.
EXTRA_MODELS: tuple[type[BaseModel], ...] = (Problem, ClientEvent, ServerEvent)


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    document = app.openapi()
    _, extra_schemas = models_json_schema(
        [(model, "serialization") for model in EXTRA_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = extra_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
