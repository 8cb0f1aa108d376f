"""Give each submission its business, its readable contents and its rejection"""

import sqlalchemy as sa
from alembic import op

revision: str = "0012"
down_revision: str | None = "0011"


def upgrade() -> None:
    op.add_column("submissions", sa.Column("business_id", sa.String(length=64), nullable=True))
    op.add_column("submissions", sa.Column("contents", sa.LargeBinary(), nullable=True))
    op.add_column("submissions", sa.Column("rejection", sa.LargeBinary(), nullable=True))


def downgrade() -> None:
    op.drop_column("submissions", "rejection")
    op.drop_column("submissions", "contents")
    op.drop_column("submissions", "business_id")
