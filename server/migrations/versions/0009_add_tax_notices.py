"""Add tax notices"""

import sqlalchemy as sa
from alembic import op

revision: str = "0009"
down_revision: str | None = "0008"


def upgrade() -> None:
    op.add_column("tax_returns", sa.Column("notices", sa.LargeBinary(), nullable=True))
    op.add_column("messages", sa.Column("notice", sa.LargeBinary(), nullable=True))


def downgrade() -> None:
    op.drop_column("messages", "notice")
    op.drop_column("tax_returns", "notices")
