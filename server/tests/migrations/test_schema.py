from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from convoca.models.base import Base


def list_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


async def test_migrations_produce_the_schema_of_the_models(app):
    async with app.state.engine.connect() as connection:
        assert await connection.run_sync(list_schema_differences) == []
