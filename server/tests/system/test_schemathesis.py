"""Sends generated requests as a signed-in user, with and without the ids of real records."""

import itertools

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.system.database import roll_back_changes
from tests.system.operations import OPENAPI_DOCUMENT, OPERATIONS

EXAMPLE_COUNT = 8
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


def generate_cases(operation, mode):
    cases = []

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(SCHEMA[operation.path][operation.method].as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def has_input(operation):
    definition = OPENAPI_DOCUMENT["paths"][operation.path][operation.method.lower()]
    parameters = definition.get("parameters", [])
    return "requestBody" in definition or any(item["in"] == "query" for item in parameters)


def use_real_ids(case, operation, values):
    """A random id gets a 404 before the rest of the input is used."""
    case.path_parameters = {name: values[name] for name in case.path_parameters or {}}
    valid_body = operation.build_body(values)
    if isinstance(case.body, dict) and valid_body:
        id_names = [name for name in valid_body if name.endswith(("Id", "Ids", "Key"))]
        case.body |= {name: valid_body[name] for name in id_names if name in case.body}


async def send_case(app, user, case):
    options = case.as_transport_kwargs(base_url="http://test")
    # Schemathesis serializes for `requests`, which here only encodes the request.
    request = requests.Request(**options).prepare()
    headers = {**request.headers, "Authorization": user.headers["Authorization"]}
    async with roll_back_changes(app):
        return await user.request(
            request.method, request.url, headers=headers, content=request.body
        )


async def validate_response(case, response):
    # Schemathesis reads the request's content, which httpx streams for a multipart body.
    await response.request.aread()
    case.validate_response(response, checks=CHECKS)


@pytest.mark.parametrize("mode", GenerationMode)
async def test_responses_conform_to_the_schema(app, scenario, mode):
    for operation in OPERATIONS.values():
        if mode == GenerationMode.NEGATIVE and not has_input(operation):
            continue
        real_values = itertools.cycle(operation.list_value_combinations(scenario.visible_ids))
        for index, case in enumerate(generate_cases(operation, mode)):
            if index % 4 != 3:
                use_real_ids(case, operation, next(real_values))

            response = await send_case(app, scenario.bob, case)

            if response.is_client_error:
                assert response.json()["code"] not in ("unauthorized", "rate_limited"), operation.id
            await validate_response(case, response)


async def test_responses_to_valid_requests_conform_to_the_schema(app, scenario):
    for operation in OPERATIONS.values():
        case = SCHEMA[operation.path][operation.method].Case()
        for values in operation.list_value_combinations(scenario.visible_ids):
            case.path_parameters = values
            async with roll_back_changes(app):
                response = await operation.send_request(scenario.bob, values)

            await validate_response(case, response)
