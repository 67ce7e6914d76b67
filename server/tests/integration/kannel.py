"""Runs Kannel and its fake SMS centre, which logs every message that it receives."""

import re
from contextlib import contextmanager
from urllib.parse import unquote_to_bytes

from tests.integration.processes import find_free_port, run_process

ADMIN_PORT = find_free_port()
SMSBOX_PORT = find_free_port()
SMSC_PORT = find_free_port()
SENDSMS_PORT = find_free_port()

# Debian installs these outside an ordinary user's PATH.
BEARERBOX_PATH = "/usr/sbin/bearerbox"
SMSBOX_PATH = "/usr/sbin/smsbox"
FAKESMSC_PATH = "/usr/lib/kannel/test/fakesmsc"

KANNEL_CONFIG = f"""
group = core
admin-port = {ADMIN_PORT}
admin-interface = 127.0.0.1
admin-password = admin-password
smsbox-port = {SMSBOX_PORT}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = {SMSC_PORT}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = {SENDSMS_PORT}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = jangwa
password = kannel-password
max-messages = 6
concatenation = true
"""


@contextmanager
def run_kannel(directory):
    """Yield the path of the SMS centre's log."""
    config_path = directory / "kannel.conf"
    config_path.write_text(KANNEL_CONFIG)
    # fakesmsc requires a message to send, and "-m 0" sends it zero times.
    smsc_command = [FAKESMSC_PATH, "-H", "127.0.0.1", "-r", str(SMSC_PORT), "-m", "0", "1 2 text a"]
    with (
        run_process(
            [BEARERBOX_PATH, config_path],
            ports=[SMSBOX_PORT, SMSC_PORT],
            log_path=directory / "bearerbox.log",
        ),
        run_process(
            [SMSBOX_PATH, config_path],
            ports=[SMSBOX_PORT, SENDSMS_PORT],
            log_path=directory / "smsbox.log",
        ),
        run_process(smsc_command, ports=[SMSC_PORT], log_path=directory / "smsc.log"),
    ):
        yield directory / "smsc.log"


def build_sendsms_url(password="kannel-password"):
    query = f"username=jangwa&password={password}&from=Jangwa"
    return f"http://127.0.0.1:{SENDSMS_PORT}/cgi-bin/sendsms?{query}"


def read_received_text(log_path, phone):
    """Return everything that `phone` has received, with the parts of a long SMS joined.

    fakesmsc logs <SENDER RECIPIENT ucs-2 TEXT>, or <SENDER RECIPIENT udh HEADER data TEXT> for
    a part. TEXT is URL-encoded UTF-16.
    """
    pattern = rf"<Jangwa {re.escape(phone)} (?:ucs-2|udh \S+ data) (\S+)>"
    encoded_text = "".join(re.findall(pattern, log_path.read_text()))
    return unquote_to_bytes(encoded_text.replace("+", " ")).decode("utf-16-be")
