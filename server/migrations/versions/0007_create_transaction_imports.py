"""Create the imports of bank files and the remembered choices per counterparty"""

import sqlalchemy as sa
from alembic import op

revision: str = "0007"
down_revision: str | None = "0006"


def upgrade() -> None:
    op.create_table(
        "counterparty_rules",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("counterparty_hmac", sa.String(length=64), nullable=False),
        sa.Column("is_credit", sa.Boolean(), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("vat_treatment", sa.String(length=16), nullable=False),
        sa.Column("business_share_percent", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_counterparty_rules_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "counterparty_hmac", "is_credit", name=op.f("pk_counterparty_rules")),
    )
    op.create_table(
        "transaction_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tax_return_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.LargeBinary(), nullable=False),
        sa.Column("rows", sa.LargeBinary(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(), nullable=True),
        sa.Column("added_count", sa.Integer(), nullable=False),
        sa.Column("matched_ids", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tax_return_id"], ["tax_returns.id"], name=op.f("fk_transaction_imports_tax_return_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transaction_imports")),
    )
    op.create_index(op.f("ix_transaction_imports_tax_return_id"), "transaction_imports", ["tax_return_id"])

    op.add_column("transactions", sa.Column("counterparty_hmac", sa.String(64), server_default="", nullable=False))
    op.add_column("transactions", sa.Column("is_credit", sa.Boolean(), server_default=sa.false(), nullable=False))
    op.add_column("transactions", sa.Column("import_id", sa.Uuid(), nullable=True))
    op.add_column("transactions", sa.Column("fingerprint", sa.String(length=64), nullable=True))
    op.create_foreign_key(
        op.f("fk_transactions_import_id"),
        "transactions",
        "transaction_imports",
        ["import_id"],
        ["id"],
        ondelete="CASCADE",
    )
    op.create_index(op.f("ix_transactions_import_id"), "transactions", ["import_id"])
    op.create_index(
        op.f("ix_transactions_tax_return_id_counterparty_hmac"), "transactions", ["tax_return_id", "counterparty_hmac"]
    )
    op.create_unique_constraint(
        op.f("uq_transactions_tax_return_id_fingerprint"), "transactions", ["tax_return_id", "fingerprint"]
    )


def downgrade() -> None:
    for name in ("fingerprint", "import_id", "is_credit", "counterparty_hmac"):
        op.drop_column("transactions", name)
    op.drop_table("transaction_imports")
    op.drop_table("counterparty_rules")
