"""Inspection of every table in the database."""

from psycopg import sql


def list_tables(database):
    rows = database.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    return {name for [name] in rows} - {"alembic_version"}


def find_tables_containing(database, text):
    query = sql.SQL("SELECT FROM {} AS entire_row WHERE strpos(entire_row::text, %s) > 0")
    return {
        table
        for table in list_tables(database)
        if database.execute(query.format(sql.Identifier(table)), [text]).rowcount
    }


def list_non_empty_tables(database):
    return find_tables_containing(database, "")
