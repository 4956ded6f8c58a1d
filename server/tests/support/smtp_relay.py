import asyncio
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from aiosmtpd.smtp import SMTP

from convoca.adapters.email import SmtpEmailSender
from convoca.core.settings import SmtpSettings

MAX_CONNECTION_COUNT = 10


@dataclass
class SmtpRelay:
    port: int = 0
    rejects_messages: bool = False
    # The relay stops responding once it has accepted this many messages.
    stall_after_count: int | None = None
    stalled: asyncio.Event = field(default_factory=asyncio.Event)
    envelopes: list = field(default_factory=list)
    connection_count: int = 0
    refused_connection_count: int = 0

    async def handle_DATA(self, _server, _session, envelope):
        if len(self.envelopes) == self.stall_after_count:
            self.stalled.set()
            await asyncio.Future()
        if self.rejects_messages:
            return f"451 mailbox {envelope.rcpt_tos[0]} is unavailable"
        self.envelopes.append(envelope)
        return "250 OK"

    def create_sender(self, security="none", username=None, password=None):
        settings = SmtpSettings(
            host="127.0.0.1",
            port=self.port,
            security=security,
            username=username,
            password=password,
            from_address='"Tenants Union, Inc." <convoca@example.org>',
        )
        return SmtpEmailSender(settings)


class RefusedConnection(asyncio.Protocol):
    def connection_made(self, transport):
        transport.write(b"421 too many connections\r\n")
        transport.close()


class CountedConnection(SMTP):
    def connection_lost(self, error):
        self.event_handler.connection_count -= 1
        super().connection_lost(error)


@asynccontextmanager
async def run_smtp_relay(**smtp_options):
    """Run a local relay that allows MAX_CONNECTION_COUNT connections."""
    relay = SmtpRelay()

    def create_connection():
        if relay.connection_count == MAX_CONNECTION_COUNT:
            relay.refused_connection_count += 1
            return RefusedConnection()
        relay.connection_count += 1
        return CountedConnection(relay, hostname="localhost", **smtp_options)

    listener = await asyncio.get_running_loop().create_server(create_connection, "127.0.0.1", 0)
    relay.port = listener.sockets[0].getsockname()[1]
    async with listener:
        yield relay
