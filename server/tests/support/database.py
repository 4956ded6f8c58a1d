from sqlalchemy import select

from convoca.models.base import Base


async def find_tables_containing(factory, *texts):
    """Return the names of the tables that hold any of `texts`, in any letter case."""
    table_names = set()
    for table in Base.metadata.sorted_tables:
        contents = str([tuple(row) for row in await factory.execute_statement(select(table))])
        if any(text.lower() in contents.lower() for text in texts):
            table_names.add(table.name)
    return table_names
