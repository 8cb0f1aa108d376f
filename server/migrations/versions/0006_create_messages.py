"""Create threads, messages and sockets, and add the language of mails"""

import sqlalchemy as sa
from alembic import op

revision: str = "0006"
down_revision: str | None = "0005"


def create_threads() -> None:
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("tax_return_id", sa.Uuid(), sa.ForeignKey("tax_returns.id", ondelete="CASCADE"), unique=True),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("state", sa.String(length=32)),
        sa.Column("state_changed_at", sa.DateTime()),
        sa.Column("created_at", sa.DateTime(), nullable=False),
    )
    op.create_index(op.f("ix_threads_state_state_changed_at_id"), "threads", ["state", "state_changed_at", "id"])
    op.create_table(
        "read_states",
        sa.Column("thread_id", sa.Uuid(), sa.ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("side", sa.String(length=32), primary_key=True),
        sa.Column("read_sequence_number", sa.Integer(), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("mail_due_at", sa.DateTime(), index=True),
    )
    op.execute(
        "INSERT INTO threads (id, user_id, message_count, updated_at, created_at) "
        "SELECT id, id, 0, created_at, created_at FROM users WHERE role = 'filer'"
    )
    op.execute(
        "INSERT INTO read_states (thread_id, side, read_sequence_number, unread_count) "
        "SELECT id, side, 0, 0 FROM threads CROSS JOIN (VALUES ('filer'), ('staff')) AS sides (side)"
    )


def create_messages() -> None:
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("thread_id", sa.Uuid(), sa.ForeignKey("threads.id", ondelete="CASCADE"), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("side", sa.String(length=32), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("answer_path", sa.LargeBinary()),
        sa.Column("tax_return_id", sa.Uuid(), sa.ForeignKey("tax_returns.id", ondelete="SET NULL"), index=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.UniqueConstraint("thread_id", "sequence_number"),
    )
    op.create_table(
        "attachments",
        sa.Column("message_id", sa.Uuid(), sa.ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("name", sa.LargeBinary(), nullable=False),
        sa.Column("storage_key", sa.String(length=128), nullable=False, unique=True),
        sa.Column("mime", sa.String(length=32), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=False),
    )


def upgrade() -> None:
    op.add_column("users", sa.Column("language", sa.String(length=8), nullable=False, server_default="de"))
    op.create_index(op.f("ix_login_sessions_expires_at"), "login_sessions", ["expires_at"])
    op.create_table(
        "session_sockets",
        sa.Column("id", sa.String(length=64), primary_key=True),
        sa.Column(
            "session_id", sa.Uuid(), sa.ForeignKey("login_sessions.id", ondelete="CASCADE"), nullable=False, index=True
        ),
    )
    create_threads()
    create_messages()


def downgrade() -> None:
    for name in ("attachments", "messages", "read_states", "threads", "session_sockets"):
        op.drop_table(name)
    op.drop_index(op.f("ix_login_sessions_expires_at"), "login_sessions")
    op.drop_column("users", "language")
