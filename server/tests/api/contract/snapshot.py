import shutil

from sqlalchemy import text

from erstatto.core.database import Base, db

TABLE_NAMES = list(Base.metadata.tables)


def join_columns(table_name):
    return ", ".join(f'"{column.name}"' for column in Base.metadata.tables[table_name].columns if not column.computed)


def combine_statements(template):
    """Foreign keys are checked at the end of a statement, so the order of the tables does not matter within one."""
    parts = (f"changed_{name} AS ({template.format(name=name, columns=join_columns(name))})" for name in TABLE_NAMES)
    return text(f"WITH {', '.join(parts)} SELECT")


DELETE_ROWS = combine_statements("DELETE FROM {name}")
INSERT_ROWS = combine_statements(
    "INSERT INTO {name} ({columns}) SELECT {columns} FROM json_populate_recordset(NULL::{name}, :{name})"
)


class Snapshot:
    """A copy of all rows and stored objects."""

    def __init__(self, app, storage_directory, copy_directory):
        self.app = app
        self.storage_directory = storage_directory
        self.copy_directory = shutil.copytree(storage_directory, copy_directory)
        with app.app_context():
            self.rows_by_table = {
                name: db.session.scalar(text(f"SELECT json_agg(record)::text FROM {name} record"))
                for name in TABLE_NAMES
            }

    def restore(self):
        shutil.copytree(self.copy_directory, self.storage_directory, dirs_exist_ok=True)
        with self.app.app_context():
            db.session.execute(DELETE_ROWS)
            db.session.execute(INSERT_ROWS, self.rows_by_table)
            db.session.commit()
