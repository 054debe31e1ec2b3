import re
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.processes import find_free_port


class Mailbox:
    """Collects the messages of an SMTP server."""

    def __init__(self):
        self.port = find_free_port()
        self.clear()

    def clear(self):
        self.messages = []
        self.pending_failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.pending_failure_count > 0:
            self.pending_failure_count -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_latest_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_body("plain").get_content()).group()


@contextmanager
def run_smtp_server(**server_options):
    mailbox = Mailbox()
    controller = Controller(mailbox, hostname="127.0.0.1", port=mailbox.port, **server_options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
