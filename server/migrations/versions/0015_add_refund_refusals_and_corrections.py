"""Record when a refund was refused, and which accepted submissions may be replaced"""

import sqlalchemy as sa
from alembic import op

revision: str = "0015"
down_revision: str | None = "0014"


def upgrade() -> None:
    op.add_column("refunds", sa.Column("refused_at", sa.DateTime(), nullable=True))
    op.add_column("detached_refunds", sa.Column("refused_at", sa.DateTime(), nullable=True))
    op.add_column("submissions", sa.Column("is_replaceable", sa.Boolean(), nullable=False, server_default=sa.false()))


def downgrade() -> None:
    op.execute("UPDATE refunds SET state = 'pending' WHERE state = 'refused'")
    op.drop_column("submissions", "is_replaceable")
    op.drop_column("detached_refunds", "refused_at")
    op.drop_column("refunds", "refused_at")
