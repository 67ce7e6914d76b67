"""Sends e-mail through the operator's SMTP server."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import anyio
from anyio import to_thread

from app.config import Settings
from app.integrations.protocols import Email, IntegrationError

SEND_TIMEOUT_SECONDS = 10
MAX_CONNECTION_COUNT = 20
MAX_HEADER_LINE_LENGTH = 998
DEFAULT_PORT_BY_SECURITY = {"starttls": 587, "tls": 465, "none": 25}


class SmtpEmailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # Without an explicit context, smtplib accepts any certificate.
        self._tls_context = ssl.create_default_context()
        # A separate limiter keeps a hanging server from taking the threads that serve requests.
        self._thread_limiter = anyio.CapacityLimiter(MAX_CONNECTION_COUNT)

    async def send(self, address: str, email: Email) -> None:
        message = self._build_message(address, email)
        try:
            with anyio.fail_after(SEND_TIMEOUT_SECONDS):
                await to_thread.run_sync(
                    self._send_message,
                    address,
                    message,
                    abandon_on_cancel=True,
                    limiter=self._thread_limiter,
                )
        # SMTP, TLS and timeout errors are all OSErrors. Their text may quote the recipient.
        except OSError as error:
            raise IntegrationError(f"SMTP delivery failed: {type(error).__name__}") from error

    def _build_message(self, address: str, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.smtp_from
        message["To"] = address
        message["Subject"] = email.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message["Auto-Submitted"] = "auto-generated"
        if email.unsubscribe_url is not None:
            message["List-Unsubscribe"] = f"<{email.unsubscribe_url}>"
            message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
        message.set_content(email.text, cte="quoted-printable")
        message.add_alternative(email.html, subtype="html", cte="quoted-printable")
        # At the default of 78 characters, a long URL is folded into encoded words, which mail
        # services do not decode in List-Unsubscribe.
        message.policy = message.policy.clone(max_line_length=MAX_HEADER_LINE_LENGTH)
        return message

    def _open_connection(self) -> smtplib.SMTP:
        host = self._settings.smtp_host
        port = self._settings.smtp_port or DEFAULT_PORT_BY_SECURITY[self._settings.smtp_security]
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SEND_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=SEND_TIMEOUT_SECONDS)

    def _send_message(self, address: str, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            # The To header is no safe envelope: its parser decodes "=?utf-8?…?=" in an address.
            connection.send_message(message, to_addrs=[address])
