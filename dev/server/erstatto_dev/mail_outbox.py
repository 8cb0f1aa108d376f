"""A fake mail transport."""

import time
from pathlib import Path

from flask_mail import Message


class MailOutbox:
    """Keeps each mail in messages, and writes it to output_directory as an .eml file if one is given."""

    def __init__(self, output_directory: Path | None = None) -> None:
        self.output_directory = output_directory
        self.messages: list[Message] = []

    def __call__(self, message: Message) -> None:
        self.messages.append(message)
        if self.output_directory:
            self.output_directory.mkdir(exist_ok=True)
            (self.output_directory / f"{time.time_ns()}.eml").write_bytes(message.as_bytes())
