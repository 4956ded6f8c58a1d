"""Mutates the valid request of every route. Set GENERATED_EXAMPLE_COUNT for a longer run."""

import json
import os
from copy import deepcopy
from functools import reduce
from operator import getitem

import pytest
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from convoca.core.pagination import encode_cursor
from tests.authorization.matrix import MATRIX_ROWS
from tests.authorization.scenario import Scenario, send_row_request

EXAMPLE_COUNT = int(os.environ.get("GENERATED_EXAMPLE_COUNT", "5"))
NIL_UUID = "00000000-0000-0000-0000-000000000000"
EXTREME_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "0001-01-01T00:00:00"]
FORGED_CURSORS = [
    encode_cursor([first_value, *[NIL_UUID] * id_count])
    for first_value in [*EXTREME_TIMES, "\x00", 10**30]
    for id_count in range(3)
]
# Every field receives each of these. The other invalid values are sampled.
UNSTORABLE_VALUES = ["text with NUL \x00 in the middle", "text with a surrogate \ud800", 10**30]
INVALID_VALUES = [
    *UNSTORABLE_VALUES,
    *EXTREME_TIMES,
    *FORGED_CURSORS,
    *[-1, 0, 2**31, 2**63, 10**400, 1e308, float("inf"), float("nan")],
    *[None, True, [], {}, [None], {"\ud800": "\x00"}, {"kind": "\ud800"}, {"kind": []}],
    *["", " ", "\u200b" * 3, "%_\\'", "a\r\nb", "../..", "ﷺ" * 40, "x" * 11_000],
    *[NIL_UUID, "9999-12-31", "23:59:59+14:00"],
    json.loads("[" * 200 + "]" * 200),
]


def build_object_schema(properties):
    return {"type": "object", "properties": properties, "additionalProperties": False}


def inline_references(schema, components):
    if isinstance(schema, list):
        return [inline_references(item, components) for item in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        return inline_references(components[schema["$ref"].rpartition("/")[2]], components)
    return {key: inline_references(value, components) for key, value in schema.items()}


def get_field_schemas(document, row):
    """Return the JSON schemas of the operation's fields: {"query": {name: schema}, "body": ...}."""
    operation = inline_references(
        document["paths"][row.path][row.method.lower()], document["components"]["schemas"]
    )
    parameters = [item for item in operation.get("parameters", []) if item["in"] == "query"]
    field_schemas = {"query": {item["name"]: item["schema"] for item in parameters}}
    if row.body_template:
        body_schema = operation["requestBody"]["content"]["application/json"]["schema"]
        field_schemas["body"] = body_schema.get("anyOf", [body_schema])[0]["properties"]
    return field_schemas


def list_locations(value):
    """Return the key path of every value nested in `value`."""
    if not isinstance(value, dict | list):
        return []
    entries = value.items() if isinstance(value, dict) else enumerate(value)
    return [(key, *suffix) for key, child in entries for suffix in [(), *list_locations(child)]]


def list_field_locations(request, field_schemas):
    declared = [(part, name) for part, schemas in field_schemas.items() for name in schemas]
    locations = dict.fromkeys(list_locations(request) + declared)
    return [location for location in locations if location not in [("path",), ("query",)]]


def replace_value(request, location, value):
    mutated_request = deepcopy(request)
    reduce(getitem, location[:-1], mutated_request)[location[-1]] = value
    return mutated_request


def generate_requests(valid_request, field_schemas):
    """Return requests with schema-generated fields, each also with one invalid value."""
    part_strategies = {
        part: from_schema(
            build_object_schema(schemas), custom_formats={"uuid": st.uuids().map(str)}
        )
        for part, schemas in field_schemas.items()
    }
    requests = []

    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(st.fixed_dictionaries(part_strategies), st.data())
    def collect_requests(generated_parts, data):
        request = valid_request | {
            part: valid_request[part] | fields for part, fields in generated_parts.items()
        }
        requests.append(request)
        if locations := list_field_locations(request, field_schemas):
            location = data.draw(st.sampled_from(locations))
            value = data.draw(st.sampled_from(INVALID_VALUES))
            requests.append(replace_value(request, location, value))

    collect_requests()
    return requests


@pytest.mark.parametrize("row", MATRIX_ROWS, ids=str)
async def test_generated_input_causes_no_server_error(app, client, factory, community, member, row):
    valid_request = await Scenario(factory, community, member).build_request(row)
    account = community.organizer if row.expected_statuses["organizer"] < 400 else member
    field_schemas = get_field_schemas(app.openapi(), row)
    requests = [
        replace_value(valid_request, location, value)
        for location in list_field_locations(valid_request, field_schemas)
        for value in UNSTORABLE_VALUES
    ]

    for request in requests + generate_requests(valid_request, field_schemas):
        response = await send_row_request(client, row, request, account)

        assert response.status_code < 500, ascii(request)
