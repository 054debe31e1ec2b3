from collections.abc import Callable
from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def observe_queries(callback):
    """Call `callback` with the SQL of each statement, before it runs."""

    def listener(connection, cursor, statement, *_):
        callback(statement)

    event.listen(Engine, "before_cursor_execute", listener)
    try:
        yield
    finally:
        event.remove(Engine, "before_cursor_execute", listener)


def record_queries(action: Callable[[], object]) -> list[str]:
    statements = []
    with observe_queries(statements.append):
        action()
    return statements
