"""Add advisor plans and billing"""

import sqlalchemy as sa
from alembic import op

revision: str = "0008"
down_revision: str | None = "0007"


def upgrade() -> None:
    op.create_table(
        "advisor_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tax_return_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("state", sa.String(length=32), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_advisor_notes_author_id")),
        sa.ForeignKeyConstraint(["tax_return_id"], ["tax_returns.id"], name=op.f("fk_advisor_notes_tax_return_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_advisor_notes")),
        sa.UniqueConstraint(
            "tax_return_id", "sequence_number", name=op.f("uq_advisor_notes_tax_return_id_sequence_number")
        ),
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("tax_return_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_invoices_payment_id")),
        sa.ForeignKeyConstraint(["tax_return_id"], ["tax_returns.id"], name=op.f("fk_invoices_tax_return_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
    )
    op.create_index(op.f("ix_invoices_payment_id"), "invoices", ["payment_id"], unique=False)
    op.create_index(op.f("ix_invoices_tax_return_id"), "invoices", ["tax_return_id"], unique=False)
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("waived_cents", sa.Integer(), nullable=False),
        sa.Column("state", sa.String(length=32), nullable=False),
        sa.Column("provider_ref", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
    )
    op.create_index(op.f("ix_refunds_payment_id"), "refunds", ["payment_id"], unique=False)
    op.create_index(op.f("ix_refunds_state"), "refunds", ["state"], unique=False)
    op.add_column("documents", sa.Column("request_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_documents_request_id"), "documents", ["request_id"], unique=False)
    op.create_foreign_key(op.f("fk_documents_request_id"), "documents", "advisor_notes", ["request_id"], ["id"])
    op.add_column("payments", sa.Column("started_at", sa.DateTime(), nullable=True))
    op.execute("UPDATE payments SET started_at = created_at")
    op.add_column("payments", sa.Column("returnable_until", sa.Date(), nullable=True))
    op.alter_column("payments", "method", existing_type=sa.LargeBinary(), nullable=True)
    op.alter_column("payments", "gateway_token", existing_type=sa.LargeBinary(), nullable=True)
    op.create_index(op.f("ix_payments_returnable_until"), "payments", ["returnable_until"], unique=False)
    op.add_column("submissions", sa.Column("rejection_code", sa.String(), nullable=True))
    op.add_column("tax_returns", sa.Column("plan_notice", sa.LargeBinary(), nullable=True))
    op.add_column("tax_returns", sa.Column("accepted_fee_cents", sa.Integer(), nullable=True))
    op.add_column("tax_returns", sa.Column("frozen_fee", sa.LargeBinary(), nullable=True))
    op.add_column("tax_returns", sa.Column("filed_at", sa.DateTime(), nullable=True))
    op.add_column("tax_returns", sa.Column("assessed_refund_cents", sa.LargeBinary(), nullable=True))
    op.add_column(
        "tax_returns", sa.Column("is_notice_confirmed", sa.Boolean(), nullable=False, server_default=sa.false())
    )
    op.add_column("tax_returns", sa.Column("next_reminder_at", sa.DateTime(), nullable=True))
    op.add_column("tax_returns", sa.Column("power_of_attorney_at", sa.DateTime(), nullable=True))
    op.add_column("tax_returns", sa.Column("approval_hash", sa.String(length=64), nullable=True))
    op.add_column("tax_returns", sa.Column("consent_hash", sa.String(length=64), nullable=True))
    op.add_column("tax_returns", sa.Column("approved_answers", sa.LargeBinary(), nullable=True))
    op.add_column("tax_returns", sa.Column("queue_state", sa.String(length=32), nullable=True))
    op.add_column("tax_returns", sa.Column("queue_state_since", sa.DateTime(), nullable=True))
    op.add_column("tax_returns", sa.Column("due_date", sa.Date(), nullable=True))
    op.add_column("tax_returns", sa.Column("filer_name", sa.LargeBinary(), nullable=True))
    op.create_index(op.f("ix_tax_returns_next_reminder_at"), "tax_returns", ["next_reminder_at"], unique=False)
    op.create_index(
        "ix_tax_returns_queue",
        "tax_returns",
        ["advisor_id", "queue_state", "due_date", "queue_state_since"],
        unique=False,
    )
    op.add_column("timeline_events", sa.Column("advisor_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(op.f("fk_timeline_events_advisor_id"), "timeline_events", "users", ["advisor_id"], ["id"])


def downgrade() -> None:
    op.drop_constraint(op.f("fk_timeline_events_advisor_id"), "timeline_events", type_="foreignkey")
    op.drop_column("timeline_events", "advisor_id")
    op.drop_index("ix_tax_returns_queue", table_name="tax_returns")
    op.drop_index(op.f("ix_tax_returns_next_reminder_at"), table_name="tax_returns")
    op.drop_column("tax_returns", "filer_name")
    op.drop_column("tax_returns", "due_date")
    op.drop_column("tax_returns", "queue_state_since")
    op.drop_column("tax_returns", "queue_state")
    op.drop_column("tax_returns", "approved_answers")
    op.drop_column("tax_returns", "consent_hash")
    op.drop_column("tax_returns", "approval_hash")
    op.drop_column("tax_returns", "power_of_attorney_at")
    op.drop_column("tax_returns", "next_reminder_at")
    op.drop_column("tax_returns", "is_notice_confirmed")
    op.drop_column("tax_returns", "assessed_refund_cents")
    op.drop_column("tax_returns", "filed_at")
    op.drop_column("tax_returns", "frozen_fee")
    op.drop_column("tax_returns", "accepted_fee_cents")
    op.drop_column("tax_returns", "plan_notice")
    op.drop_column("submissions", "rejection_code")
    op.drop_index(op.f("ix_payments_returnable_until"), table_name="payments")
    op.execute("DELETE FROM payments WHERE started_at IS NULL")
    op.alter_column("payments", "gateway_token", existing_type=sa.LargeBinary(), nullable=False)
    op.alter_column("payments", "method", existing_type=sa.LargeBinary(), nullable=False)
    op.drop_column("payments", "returnable_until")
    op.drop_column("payments", "started_at")
    op.drop_constraint(op.f("fk_documents_request_id"), "documents", type_="foreignkey")
    op.drop_index(op.f("ix_documents_request_id"), table_name="documents")
    op.drop_column("documents", "request_id")
    op.drop_index(op.f("ix_refunds_state"), table_name="refunds")
    op.drop_index(op.f("ix_refunds_payment_id"), table_name="refunds")
    op.drop_table("refunds")
    op.drop_index(op.f("ix_invoices_tax_return_id"), table_name="invoices")
    op.drop_index(op.f("ix_invoices_payment_id"), table_name="invoices")
    op.drop_table("invoices")
    op.drop_table("advisor_notes")
