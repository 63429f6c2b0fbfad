from app.core.database import Base


async def read_all_rows(context):
    """Return the rows of every table that is not empty, by table name."""
    async with context.session_factory.begin() as session:
        rows_by_table = {
            name: (await session.execute(table.select())).mappings().all()
            for name, table in Base.metadata.tables.items()
        }
    return {name: rows for name, rows in rows_by_table.items() if rows}
