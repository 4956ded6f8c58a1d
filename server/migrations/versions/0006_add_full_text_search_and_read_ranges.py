"""Add full-text search, and record which posts of a thread are read"""

import re
import unicodedata
from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

# A community writes in several languages, so each word form gets the stems of all five.
CREATE_VECTOR_FUNCTION = """
    CREATE FUNCTION build_search_vector(search_text text) RETURNS tsvector
    IMMUTABLE PARALLEL SAFE
    RETURN array_to_tsvector(ARRAY(
        SELECT unnest(
            form || ts_lexize('english_stem', form) || ts_lexize('spanish_stem', form)
            || ts_lexize('french_stem', form) || ts_lexize('russian_stem', form)
            || ts_lexize('arabic_stem', form)
        )
        FROM string_to_table(search_text, ' ') AS form
    ))
"""
# Matches the words that start with a form of one word, or share a stem with it.
CREATE_QUERY_FUNCTION = """
    CREATE FUNCTION build_word_query(word_forms text) RETURNS tsquery
    IMMUTABLE PARALLEL SAFE
    RETURN array_to_string(ARRAY(
        SELECT quote_literal(form) || ':*' FROM string_to_table(word_forms, ' ') AS form
        UNION ALL
        SELECT quote_literal(lexeme) FROM unnest(build_search_vector(word_forms))
        WHERE lexeme <> ALL (string_to_array(word_forms, ' '))
    ), ' | ')::tsquery
"""
TEXT_EXPRESSIONS_BY_TABLE = {
    "announcements": "concat_ws(' ', title, body)",
    "directories": "split_part(path, '/', -1)",
    "events": "concat_ws(' ', title, location, description)",
    "files": "name",
    "polls": """concat_ws(' ', question, description, (
        SELECT string_agg(value ->> 'label', ' ') FROM jsonb_array_elements(options)
    ))""",
    "posts": "body",
    "threads": "title",
}
BATCH_SIZE = 2000

# The rules of convoca.core.search_text at this revision.
WORD = re.compile(r"(?:[^\W_]|[\u00ad\u0300-\u036f\u064b-\u065f\u0670\u200c-\u200f])+")
ARABIC_ARTICLE = re.compile(r"^[وف]?(?:[بك]?ال|لل)(?=..)")
EQUIVALENTS = str.maketrans(
    {"œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "đ": "d", "ı": "i"} | {"ة": "ه", "ى": "ي", "ـ": ""}
)
MAX_FORM_LENGTH = 100


def clean_word_form(form: str) -> str:
    return "".join(filter(str.isalnum, form))[:MAX_FORM_LENGTH]


def build_search_text(text: str) -> str:
    forms = set()
    for word in set(WORD.findall(text)):
        decomposed = unicodedata.normalize("NFKD", word).casefold().translate(EQUIVALENTS)
        characters = (str(unicodedata.decimal(character, character)) for character in decomposed)
        if plain_form := clean_word_form("".join(characters)):
            accented_form = clean_word_form(unicodedata.normalize("NFKC", word).casefold())
            forms |= {plain_form, ARABIC_ARTICLE.sub("", plain_form), accented_form}
    return " ".join(sorted(forms))


def rebuild_search_texts(table_name: str, text_expression: str) -> None:
    connection = op.get_bind()
    select_texts = sa.text(f"SELECT id, {text_expression} FROM {table_name} WHERE id = ANY(:ids)")
    update_text = sa.text(f"UPDATE {table_name} SET search_text = :search_text WHERE id = :id")
    row_ids: list[UUID] = list(connection.scalars(sa.text(f"SELECT id FROM {table_name}")))
    for start_index in range(0, len(row_ids), BATCH_SIZE):
        batch_ids = row_ids[start_index : start_index + BATCH_SIZE]
        changes = [
            {"id": row_id, "search_text": build_search_text(text)}
            for row_id, text in connection.execute(select_texts, {"ids": batch_ids})
        ]
        connection.execute(update_text, changes)


def add_directory_columns() -> None:
    """Date a stored directory by its oldest file, or else by its community."""
    op.execute("ALTER TABLE directories ADD search_text text, ADD created_at timestamptz")
    op.execute("""
        UPDATE directories SET search_text = '', created_at = coalesce(
            (
                SELECT min(files.created_at) FROM files
                WHERE files.community_id = directories.community_id
                AND starts_with(files.directory_path || '/', directories.path || '/')
            ),
            (SELECT created_at FROM communities WHERE id = directories.community_id)
        )
    """)
    op.alter_column("directories", "search_text", nullable=False)
    op.alter_column("directories", "created_at", nullable=False)


def upgrade() -> None:
    op.execute(
        "ALTER TABLE thread_read_markers ADD read_numbers int4multirange NOT NULL DEFAULT '{}'"
    )

    add_directory_columns()
    op.drop_index("ix_posts_search_text")
    op.execute(CREATE_VECTOR_FUNCTION)
    op.execute(CREATE_QUERY_FUNCTION)
    for table_name, text_expression in TEXT_EXPRESSIONS_BY_TABLE.items():
        rebuild_search_texts(table_name, text_expression)
        op.execute(
            f"ALTER TABLE {table_name} ADD search_vector tsvector NOT NULL"
            " GENERATED ALWAYS AS (build_search_vector(search_text)) STORED"
        )
    op.create_index("ix_posts_search_vector", "posts", ["search_vector"], postgresql_using="gin")
    # The plan of a search depends on the statistics of the new columns.
    op.execute("ANALYZE posts, threads")
