"""Create the transactions and store their sums with the return"""

import sqlalchemy as sa
from alembic import op

revision: str = "0005"
down_revision: str | None = "0004"


def upgrade() -> None:
    op.add_column("tax_returns", sa.Column("transaction_sums", sa.LargeBinary(), nullable=True))
    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tax_return_id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.String(length=64), nullable=False),
        sa.Column("booking_date", sa.Date(), nullable=False),
        sa.Column("details", sa.LargeBinary(), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=True),
        sa.Column("vat_treatment", sa.String(length=16), nullable=False),
        sa.Column("business_share_percent", sa.Integer(), nullable=False),
        sa.Column("is_for_adjacent_year", sa.Boolean(), nullable=False),
        sa.Column("receipt_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tax_return_id"], ["tax_returns.id"], name=op.f("fk_transactions_tax_return_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["receipt_id"], ["documents.id"], name=op.f("fk_transactions_receipt_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
    )
    op.create_index(op.f("ix_transactions_receipt_id"), "transactions", ["receipt_id"], unique=False)
    op.create_index(
        op.f("ix_transactions_tax_return_id_business_id_booking_date"),
        "transactions",
        ["tax_return_id", "business_id", "booking_date"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("transactions")
    op.drop_column("tax_returns", "transaction_sums")
