"""Index the roles of users, and the foreign keys that the erasure of a user checks"""

from alembic import op

revision: str = "0014"
down_revision: str | None = "0013"

INDEXED_COLUMNS = (
    ("users", "role"),
    ("advisor_notes", "author_id"),
    ("staff_accesses", "user_id"),
    ("timeline_events", "advisor_id"),
)


def upgrade() -> None:
    for table_name, column_name in INDEXED_COLUMNS:
        op.create_index(f"ix_{table_name}_{column_name}", table_name, [column_name])


def downgrade() -> None:
    for table_name, column_name in INDEXED_COLUMNS:
        op.drop_index(f"ix_{table_name}_{column_name}", table_name)
