from contextlib import contextmanager

from sqlalchemy import event, func, select

from convoca.models.base import Base


async def find_tables_containing(factory, *texts):
    """Return the names of the tables that hold any of `texts`, in any letter case."""
    table_names = set()
    for table in Base.metadata.sorted_tables:
        contents = str([tuple(row) for row in await factory.execute_statement(select(table))])
        if any(text.lower() in contents.lower() for text in texts):
            table_names.add(table.name)
    return table_names


@contextmanager
def record_statements(app):
    """Yield a list that receives the SQL of each statement that `app` runs inside the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = app.state.engine.sync_engine
    event.listen(engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)


async def count_rows(factory, model):
    return (await factory.execute_statement(select(func.count()).select_from(model))).scalar_one()
