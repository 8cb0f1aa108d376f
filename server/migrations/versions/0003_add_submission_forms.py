"""Give each submission its form, its receipt and the spouse's consent"""

import sqlalchemy as sa
from alembic import op

revision: str = "0003"
down_revision: str | None = "0002"


def upgrade() -> None:
    op.add_column("submissions", sa.Column("form", sa.String(length=32), nullable=False, server_default="incomeTax"))
    op.add_column(
        "submissions", sa.Column("has_spouse_consent", sa.Boolean(), nullable=False, server_default=sa.false())
    )
    op.add_column("submissions", sa.Column("receipt_number", sa.LargeBinary(), nullable=True))


def downgrade() -> None:
    op.drop_column("submissions", "receipt_number")
    op.drop_column("submissions", "has_spouse_consent")
    op.drop_column("submissions", "form")
