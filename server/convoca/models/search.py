from sqlalchemy import Computed
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column


class Searchable:
    """A service sets `search_text` with `build_search_text`, and PostgreSQL adds the stems."""

    search_text: Mapped[str] = mapped_column(deferred=True)
    # Revision 0006 defines the SQL function.
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed("build_search_vector(search_text)", persisted=True), deferred=True
    )
