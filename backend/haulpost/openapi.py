"""Settings and post-processing of the generated OpenAPI document."""

import json
import re
from typing import Any

from apiflask import APIFlask

from haulpost.middleware.authentication import is_public_view
from haulpost.middleware.idempotency import HEADER_NAME, KEY_PATTERN
from haulpost.schemas.common import ErrorResponse

ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}
IDEMPOTENCY_PARAMETER = {
    "name": HEADER_NAME,
    "in": "header",
    "description": "A repeat with the same key returns the first response.",
    "schema": {"type": "string", "pattern": KEY_PATTERN},
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_OPERATION_ID=True,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"bearerAuth": {"type": "http", "scheme": "bearer"}},
    )

    @app.spec_processor
    def complete_document(document: Any) -> dict[str, Any]:
        _add_error_schema(document)
        _describe_operations(app, document)
        return _flatten_schema_names(document)


def _add_error_schema(document: dict[str, Any]) -> None:
    schema = ErrorResponse.model_json_schema(ref_template="#/components/schemas/{model}")
    document["components"]["schemas"].update(schema.pop("$defs"), ErrorResponse=schema)


def _describe_operations(app: APIFlask, document: dict[str, Any]) -> None:
    """Add what the middleware contributes: errors, the bearer token and the idempotency key."""
    for rule in app.url_map.iter_rules():
        path = re.sub(r"<(?:[^:>]+:)?([^>]+)>", r"{\1}", rule.rule)
        view = app.view_functions[rule.endpoint]
        for method, operation in document["paths"].get(path, {}).items():
            if method.upper() in (rule.methods or ()):
                operation["operationId"] = view.__name__
                operation["responses"]["default"] = ERROR_RESPONSE
                operation["security"] = [] if is_public_view(view) else [{"bearerAuth": []}]
                if getattr(view, "accepts_idempotency_key", False):
                    operation.setdefault("parameters", []).append(IDEMPOTENCY_PARAMETER)


def _flatten_schema_names(document: dict[str, Any]) -> dict[str, Any]:
    """Rename APIFlask's per-parent copies ("Parent.Child") to one shared "Child" schema."""
    text = re.sub(r"#/components/schemas/\w+\.", "#/components/schemas/", json.dumps(document))
    flattened: dict[str, Any] = json.loads(text)
    flattened["components"]["schemas"] = {
        name.rpartition(".")[2]: schema
        for name, schema in flattened["components"]["schemas"].items()
    }
    return flattened
