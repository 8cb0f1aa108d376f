"""Fake gateways whose ledger, in the directory GATEWAY_LEDGER_DIRECTORY, outlives the process."""

import os
from pathlib import Path
from typing import Literal

from erstatto.core.gateways import Charge, FilingAcceptance, FilingOutcome
from erstatto_dev.fake_gateways import FakePaymentGateway, create_receipt_number
from erstatto_dev.processes import wait_until

# Whether a call blocks before or after the remote system has taken it.
Breakpoint = Literal["before", "after"]
EntryKind = Literal["charge", "transmission", "blocked"]


class Ledger:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def append_entry(self, kind: EntryKind, *values: str) -> None:
        with (self._directory / kind).open("a") as file:
            file.write(" ".join(values) + "\n")

    def list_entries(self, kind: EntryKind) -> list[list[str]]:
        path = self._directory / kind
        return [line.split() for line in path.read_text().splitlines()] if path.exists() else []

    def clear_entries(self) -> None:
        for path in self._directory.iterdir():
            path.unlink()

    def set_breakpoint(self, name: Breakpoint) -> None:
        (self._directory / name).touch()

    def remove_breakpoint(self, name: Breakpoint) -> None:
        (self._directory / name).unlink()

    def wait_at_breakpoint(self, name: Breakpoint, key: str) -> None:
        path = self._directory / name
        if path.exists():
            self.append_entry("blocked", key)
            wait_until(lambda: not path.exists())


def open_ledger() -> Ledger:
    return Ledger(Path(os.environ["GATEWAY_LEDGER_DIRECTORY"]))


class DurablePaymentGateway(FakePaymentGateway):
    """Each call is an entry. Entries with the same idempotency key are one charge."""

    def create_charge(self, idempotency_key: str, token: str, amount_cents: int) -> Charge:
        ledger = open_ledger()
        ledger.wait_at_breakpoint("before", idempotency_key)
        ledger.append_entry("charge", idempotency_key, str(amount_cents))
        ledger.wait_at_breakpoint("after", idempotency_key)
        return super().create_charge(idempotency_key, token, amount_cents)


class DurableFilingGateway:
    """It accepts every filing. Each entry is one transmission, with its submission id and receipt number."""

    def send_filing(self, submission_id: str, payload: str) -> FilingOutcome:
        ledger, receipt_number = open_ledger(), create_receipt_number()
        ledger.wait_at_breakpoint("before", submission_id)
        ledger.append_entry("transmission", submission_id, receipt_number)
        ledger.wait_at_breakpoint("after", submission_id)
        return FilingAcceptance(receipt_number)

    def find_outcome(self, submission_id: str) -> FilingOutcome | None:
        for sent_id, receipt_number in open_ledger().list_entries("transmission"):
            if sent_id == submission_id:
                return FilingAcceptance(receipt_number)
        return None
