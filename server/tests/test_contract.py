"""Outside programs send and read the fields in published_fields.json, so these stay compatible.

The file gives each field's JSON types, its format, and its enum values as `=value`. A nested
field is `parent.child`, and the items of an array are `parent[]`.
"""

import json
from pathlib import Path

import pytest

from tests.openapi import ROUTES, resolve_schema

ROUTES_BY_TITLE = {str(route): route for route in ROUTES}
PUBLISHED_FIELDS = json.loads(Path(__file__).with_name("published_fields.json").read_bytes())


def generate_type_terms(path, schema):
    """Yield `(path, term)` for each type, format and enum value in `schema`."""
    schema = resolve_schema(schema)
    yield from ((path, schema[keyword]) for keyword in ("type", "format") if keyword in schema)
    yield from ((path, f"={value}") for value in schema.get("enum", []))
    for alternative in schema.get("anyOf", []):
        yield from generate_type_terms(path, alternative)
    if "items" in schema:
        yield from generate_type_terms(f"{path}[]", schema["items"])
    for name, child in schema.get("properties", {}).items():
        yield from generate_type_terms(f"{path}.{name}", child)


def collect_type_terms(schemas_by_name):
    return {
        pair
        for name, schema in schemas_by_name.items()
        for pair in generate_type_terms(name, schema)
    }


def get_published_terms(direction, title):
    fields = PUBLISHED_FIELDS[direction][title]
    return {(path, term) for path, terms in fields.items() for term in terms.split()}


def get_body_schema(body):
    [content] = body["content"].values()
    # An optional body is `anyOf: [model, null]`.
    return resolve_schema(content["schema"].get("anyOf", [content["schema"]])[0])


def list_request_fields(route):
    """Return each query parameter, header and body field, in the shape of a parameter."""
    fields = [parameter for parameter in route.parameters if parameter["in"] != "path"]
    if request_body := route.operation.get("requestBody"):
        body_schema = get_body_schema(request_body)
        required_names = body_schema.get("required", []) if request_body.get("required") else []
        fields += [
            {"name": name, "schema": schema, "required": name in required_names}
            for name, schema in body_schema["properties"].items()
        ]
    return fields


def get_request_terms(route):
    fields = list_request_fields(route)
    return collect_type_terms({field["name"]: field["schema"] for field in fields})


def get_response_terms(route):
    """For a list, return the terms of one item."""
    responses = route.operation["responses"]
    fields = get_body_schema(responses.get("200") or responses["201"])["properties"]
    if fields.keys() == {"items", "nextCursor"}:
        fields = resolve_schema(fields["items"]["items"])["properties"]
    return collect_type_terms(fields)


@pytest.mark.parametrize("title", PUBLISHED_FIELDS["requests"])
def test_route_accepts_the_published_fields_types_and_values(title):
    accepted_terms = get_request_terms(ROUTES_BY_TITLE[title])

    assert get_published_terms("requests", title) - accepted_terms == set()


@pytest.mark.parametrize("title", PUBLISHED_FIELDS["requests"])
def test_route_requires_only_published_fields(title):
    fields = list_request_fields(ROUTES_BY_TITLE[title])

    required_names = {field["name"] for field in fields if field["required"]}

    assert required_names <= PUBLISHED_FIELDS["requests"][title].keys()


@pytest.mark.parametrize("title", PUBLISHED_FIELDS["responses"])
def test_route_returns_the_published_fields_types_and_values(title):
    returned_terms = get_response_terms(ROUTES_BY_TITLE[title])

    assert get_published_terms("responses", title) - returned_terms == set()


@pytest.mark.parametrize("title", PUBLISHED_FIELDS["responses"])
def test_published_response_field_gains_no_type_and_no_null(title):
    published_paths = PUBLISHED_FIELDS["responses"][title].keys()
    new_terms = get_response_terms(ROUTES_BY_TITLE[title]) - get_published_terms("responses", title)

    new_types = {
        (path, term)
        for path, term in new_terms
        if path in published_paths and not term.startswith("=")
    }

    assert new_types == set()
