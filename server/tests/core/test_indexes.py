from sqlalchemy import UniqueConstraint

import erstatto.models  # noqa: F401  # The import registers the tables.
from erstatto.core.database import Base


def list_leading_columns(table):
    unique_constraints = [constraint for constraint in table.constraints if isinstance(constraint, UniqueConstraint)]
    return {index.columns[0] for index in (table.primary_key, *table.indexes, *unique_constraints)}


def test_every_foreign_key_has_index():
    """Without one, deleting the referenced row reads the whole referencing table."""
    unindexed_columns = [
        str(key.parent)
        for table in Base.metadata.tables.values()
        for key in table.foreign_keys
        if key.parent not in list_leading_columns(table)
    ]
    assert unindexed_columns == []
