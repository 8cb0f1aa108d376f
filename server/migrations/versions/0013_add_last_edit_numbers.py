"""Record the last edit that each client has saved to a return"""

import sqlalchemy as sa
from alembic import op

revision: str = "0013"
down_revision: str | None = "0012"


def upgrade() -> None:
    op.add_column("tax_returns", sa.Column("last_edit_numbers", sa.JSON(), nullable=False, server_default="{}"))


def downgrade() -> None:
    op.drop_column("tax_returns", "last_edit_numbers")
