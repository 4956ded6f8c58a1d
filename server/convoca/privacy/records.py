"""Turns SELECT statements into the JSON document of an export."""

from collections.abc import Mapping
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.clock import get_current_time

EXPORT_FORMAT_VERSION = 1

Sections = Mapping[str, Select[*tuple[Any, ...]]]


async def render_export(session: AsyncSession, sections: Sections, **other_fields: object) -> bytes:
    document = {
        "formatVersion": EXPORT_FORMAT_VERSION,
        "exportedAt": get_current_time(),
        **other_fields,
    }
    for section_name, statement in sections.items():
        result = await session.execute(statement)
        field_names = list(map(to_camel, result.keys()))
        document[section_name] = [dict(zip(field_names, row, strict=True)) for row in result]
    return to_json(document, indent=2, by_alias=True)
