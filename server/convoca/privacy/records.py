"""Turns SELECT statements into the JSON document of an export."""

from collections.abc import AsyncIterator, Mapping
from typing import Any

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Dialect, Select, TypeDecorator, func, select, type_coerce
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.clock import get_current_time
from convoca.models.moderation import CommentTarget
from convoca.models.polls import Ballot, Poll
from convoca.polls.comment_targets import parse_and_redact_answer
from convoca.polls.options import OPTIONS_ADAPTER

EXPORT_FORMAT_VERSION = 1
# The worker serves other requests between two batches.
BATCH_ROW_COUNT = 200
ROW_SEPARATOR = b",\n    "

Sections = Mapping[str, Select[*tuple[Any, ...]]]


class ParsedJson(TypeDecorator[object]):
    """Reads a JSON column as its API model, so that it is exported with camelCase field names."""

    impl = JSONB
    cache_ok = True

    def __init__(self, adapter: TypeAdapter[Any]) -> None:
        super().__init__()
        self.adapter = adapter

    def process_result_value(self, value: object, dialect: Dialect) -> object:
        return self.adapter.validate_python(value)


class RedactedAnswer(TypeDecorator[object]):
    """Reads an [answer, hidden texts] pair as the answer's API model, without those texts."""

    impl = JSONB
    cache_ok = True

    def process_result_value(self, value: list[Any] | None, dialect: Dialect) -> object:
        assert value is not None
        answer, hidden_texts = value
        return parse_and_redact_answer(answer, hidden_texts or [])


HIDDEN_TEXTS = (
    select(func.array_agg(CommentTarget.text))
    .where(CommentTarget.poll_id == Ballot.poll_id, CommentTarget.is_hidden)
    .scalar_subquery()
)
BALLOT_ANSWER = func.jsonb_build_array(Ballot.answer, HIDDEN_TEXTS, type_=RedactedAnswer()).label(
    "answer"
)
POLL_OPTIONS = type_coerce(Poll.options, ParsedJson(OPTIONS_ADAPTER))


async def generate_section(
    session: AsyncSession, statement: Select[*tuple[Any, ...]]
) -> AsyncIterator[bytes]:
    """Yield the rows as a JSON array with one row per line, in batches."""
    result = await session.stream(statement.execution_options(yield_per=BATCH_ROW_COUNT))
    field_names = list(map(to_camel, result.keys()))
    yield b"["
    separator = b"\n    "
    async for rows in result.partitions():
        lines = [to_json(dict(zip(field_names, row, strict=True)), by_alias=True) for row in rows]
        yield separator + ROW_SEPARATOR.join(lines)
        separator = ROW_SEPARATOR
    yield b"\n  ]"


async def generate_export(
    session: AsyncSession, sections: Sections, **other_fields: object
) -> AsyncIterator[bytes]:
    header = {"formatVersion": EXPORT_FORMAT_VERSION, "exportedAt": get_current_time()}
    yield to_json(header | other_fields, indent=2, by_alias=True).removesuffix(b"\n}")
    for section_name, statement in sections.items():
        yield b",\n  " + to_json(section_name) + b": "
        async for chunk in generate_section(session, statement):
            yield chunk
    yield b"\n}"
