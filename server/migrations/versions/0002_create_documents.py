"""Create documents"""

import sqlalchemy as sa
from alembic import op

revision: str = "0002"
down_revision: str | None = "0001"


def upgrade() -> None:
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tax_return_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(length=32), nullable=False),
        sa.Column("name", sa.LargeBinary(), nullable=False),
        sa.Column("linked_answer", sa.LargeBinary(), nullable=True),
        sa.Column("storage_key", sa.String(length=128), nullable=False),
        sa.Column("mime", sa.String(length=32), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=False),
        sa.Column("recognition_state", sa.String(length=32), nullable=True),
        sa.Column("recognition_started_at", sa.DateTime(), nullable=True),
        sa.Column("statement", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["tax_return_id"], ["tax_returns.id"], name=op.f("fk_documents_tax_return_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_documents_storage_key")),
    )
    op.create_index(op.f("ix_documents_recognition_state"), "documents", ["recognition_state"], unique=False)
    op.create_index(op.f("ix_documents_tax_return_id"), "documents", ["tax_return_id"], unique=False)


def downgrade() -> None:
    op.drop_table("documents")
