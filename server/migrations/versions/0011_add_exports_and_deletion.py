"""Add data exports, account deletion and retention records"""

import sqlalchemy as sa
from alembic import op

revision: str = "0011"
down_revision: str | None = "0010"


def upgrade() -> None:
    op.create_table(
        "data_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.String(length=32), nullable=False),
        sa.Column("stream_key", sa.String(length=128), nullable=False),
        sa.Column("stream_secret", sa.LargeBinary(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_data_exports_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_data_exports")),
        sa.UniqueConstraint("stream_key", name=op.f("uq_data_exports_stream_key")),
        sa.UniqueConstraint("user_id", name=op.f("uq_data_exports_user_id")),
    )
    op.create_table(
        "retention_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kept_until", sa.Date(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_retention_records")),
    )
    op.create_index(op.f("ix_retention_records_kept_until"), "retention_records", ["kept_until"], unique=False)
    op.create_table(
        "detached_refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("charge_ref", sa.String(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("credit_note", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_detached_refunds_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_detached_refunds")),
    )
    op.create_index(op.f("ix_detached_refunds_user_id"), "detached_refunds", ["user_id"], unique=False)
    op.add_column("users", sa.Column("deletion_requested_at", sa.DateTime(), nullable=True))
    op.create_index(op.f("ix_users_deletion_requested_at"), "users", ["deletion_requested_at"], unique=False)

    op.create_table(
        "invoice_counters",
        sa.Column("last_id", sa.Integer(), autoincrement=False, nullable=False),
        sa.PrimaryKeyConstraint("last_id", name=op.f("pk_invoice_counters")),
    )
    op.execute("INSERT INTO invoice_counters SELECT coalesce(max(id), 0) FROM invoices")
    op.execute("DROP SEQUENCE invoices_id_seq CASCADE")
    op.add_column("invoices", sa.Column("user_id", sa.Uuid(), nullable=True))
    op.execute("UPDATE invoices SET user_id = (SELECT user_id FROM tax_returns WHERE id = invoices.tax_return_id)")
    op.alter_column("invoices", "user_id", existing_type=sa.Uuid(), nullable=False)
    op.create_foreign_key(op.f("fk_invoices_user_id"), "invoices", "users", ["user_id"], ["id"])
    op.create_index(op.f("ix_invoices_user_id"), "invoices", ["user_id"], unique=False)
    op.alter_column("invoices", "tax_return_id", existing_type=sa.Uuid(), nullable=True)
    op.alter_column("invoices", "payment_id", existing_type=sa.Uuid(), nullable=True)


def downgrade() -> None:
    # This fails once a paid return has been deleted, because its invoices must not be dropped.
    op.alter_column("invoices", "payment_id", existing_type=sa.Uuid(), nullable=False)
    op.alter_column("invoices", "tax_return_id", existing_type=sa.Uuid(), nullable=False)
    op.drop_column("invoices", "user_id")
    op.execute("CREATE SEQUENCE invoices_id_seq OWNED BY invoices.id")
    op.execute("SELECT setval('invoices_id_seq', last_id + 1, false) FROM invoice_counters")
    op.alter_column("invoices", "id", server_default=sa.text("nextval('invoices_id_seq')"))
    op.drop_table("invoice_counters")
    op.drop_column("users", "deletion_requested_at")
    op.drop_table("detached_refunds")
    op.drop_table("retention_records")
    op.drop_table("data_exports")
