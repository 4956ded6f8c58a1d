"""Index thread titles and file names"""

from alembic import op

revision = "0027"
down_revision = "0026"


def upgrade() -> None:
    for table_name in ("files", "threads"):
        op.create_index(
            f"ix_{table_name}_search_vector", table_name, ["search_vector"], postgresql_using="gin"
        )
