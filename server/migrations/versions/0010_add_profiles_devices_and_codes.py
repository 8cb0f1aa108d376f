"""Add profiles, devices and codes"""

import sqlalchemy as sa
from alembic import op

revision: str = "0010"
down_revision: str | None = "0009"


def upgrade() -> None:
    op.add_column("users", sa.Column("profile", sa.LargeBinary(), nullable=True))
    op.add_column("login_sessions", sa.Column("device_name", sa.LargeBinary(), nullable=True))
    op.add_column("login_sessions", sa.Column("last_used_at", sa.DateTime(), nullable=True))
    op.create_table(
        "verification_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.String(length=32), nullable=False),
        sa.Column("email", sa.LargeBinary(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("digits_hmac", sa.String(length=64), nullable=True),
        sa.Column("expires_at", sa.DateTime(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_verification_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_codes")),
        sa.UniqueConstraint("user_id", "purpose", name=op.f("uq_verification_codes_user_id_purpose")),
    )
    op.create_table(
        "account_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("template_name", sa.String(length=32), nullable=False),
        sa.Column("email", sa.LargeBinary(), nullable=False),
        sa.Column("code_id", sa.Uuid(), nullable=True),
        sa.Column("due_at", sa.DateTime(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["code_id"], ["verification_codes.id"], name=op.f("fk_account_mails_code_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_account_mails_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_mails")),
    )
    op.create_index(op.f("ix_account_mails_code_id"), "account_mails", ["code_id"], unique=False)
    op.create_index(op.f("ix_account_mails_due_at"), "account_mails", ["due_at"], unique=False)
    op.create_index(op.f("ix_account_mails_user_id"), "account_mails", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_table("account_mails")
    op.drop_table("verification_codes")
    op.drop_column("login_sessions", "last_used_at")
    op.drop_column("login_sessions", "device_name")
    op.drop_column("users", "profile")
