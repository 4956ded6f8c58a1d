"""Turns what a user typed into full-text queries. Revision 0006 defines the SQL functions."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import reduce

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.search_text import WORD, build_search_text

# The "l" of "l'ascenseur" and the "s" of "landlord's", which a matching text need not contain.
CLITIC = re.compile(r"\b(?:[a-z]|qu)['’ʼ](?=\w)|(?<=\w)['’ʼ]s\b", re.IGNORECASE)

TextQuery = ColumnElement[str]


@dataclass(frozen=True)
class SearchTerms:
    every_word: TextQuery
    any_word: TextQuery


def parse_search_terms(query: str) -> SearchTerms | None:
    """Return None if `query` has no letter or digit."""
    word_queries: list[TextQuery] = [
        func.build_word_query(word_forms)
        for word in WORD.findall(CLITIC.sub(" ", query))
        if (word_forms := build_search_text(word))
    ]
    if not word_queries:
        return None
    return SearchTerms(
        every_word=reduce(func.tsquery_and, word_queries),
        any_word=reduce(func.tsquery_or, word_queries),
    )


def match_vector(vector: SQLColumnExpression[str], query: TextQuery) -> ColumnElement[bool]:
    return vector.bool_op("@@")(query)


async def find_matching_words(
    session: AsyncSession, texts: Iterable[str], terms: SearchTerms
) -> set[str]:
    """Return the words of `texts`, as they are written, that match one of `terms`."""
    forms_by_word = {word: build_search_text(word) for word in set(WORD.findall(" ".join(texts)))}
    candidate = func.unnest(literal(list(forms_by_word.values()), ARRAY(Text))).column_valued()
    is_match = match_vector(func.build_search_vector(candidate), terms.any_word)
    matching_forms = set(await session.scalars(select(candidate).where(is_match)))
    return {word for word, forms in forms_by_word.items() if forms in matching_forms}
