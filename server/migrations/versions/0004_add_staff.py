"""Add staff names, the assigned advisor, the counts of the quote and the access log"""

import sqlalchemy as sa
from alembic import op

revision: str = "0004"
down_revision: str | None = "0003"


def upgrade() -> None:
    op.add_column("users", sa.Column("name", sa.LargeBinary(), nullable=True))
    op.add_column("users", sa.Column("is_disabled", sa.Boolean(), nullable=False, server_default=sa.false()))
    op.add_column("tax_returns", sa.Column("business_document_count", sa.Integer(), nullable=False, server_default="0"))
    op.add_column(
        "tax_returns", sa.Column("business_transaction_count", sa.Integer(), nullable=False, server_default="0")
    )
    op.add_column("tax_returns", sa.Column("advisor_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(op.f("fk_tax_returns_advisor_id"), "tax_returns", "users", ["advisor_id"], ["id"])
    op.create_table(
        "staff_accesses",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("tax_return_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.String(length=32), nullable=False),
        sa.Column("reason", sa.LargeBinary(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tax_return_id"], ["tax_returns.id"], name=op.f("fk_staff_accesses_tax_return_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_staff_accesses_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_accesses")),
    )
    op.create_index(op.f("ix_staff_accesses_tax_return_id"), "staff_accesses", ["tax_return_id"], unique=False)


def downgrade() -> None:
    op.drop_table("staff_accesses")
    for name in ("advisor_id", "business_transaction_count", "business_document_count"):
        op.drop_column("tax_returns", name)
    op.drop_column("users", "is_disabled")
    op.drop_column("users", "name")
