from typing import Any

from sqlalchemy import Column, ColumnElement, any_, bindparam
from sqlalchemy.dialects.postgresql import ARRAY


def match_owner_and_values(column: Column[Any]) -> ColumnElement[bool]:
    """Match the rows of the parameter `owner_id` whose `column` is or holds one of `values`.

    As `values` is one array parameter, a statement can be built once for batches of any size.
    """
    is_owned = column.table.c.owner_id == bindparam("owner_id")
    if isinstance(column.type, ARRAY):
        return is_owned & column.bool_op("&&")(bindparam("values", type_=column.type))
    return is_owned & (column == any_(bindparam("values", type_=ARRAY(column.type))))
