"""A populated server that every request finds in the same state."""

import json
from urllib.parse import quote, urlencode

from tests.access.resources import create_resources, create_users
from tests.access.valid_requests import build_valid_requests
from tests.auth.helpers import receive_code
from tests.database import DatabaseSnapshot
from tests.helpers import get_runtime, wait_for_background_tasks
from tests.media.samples import build_image
from tests.payments.helpers import sign_body


def encode_parameters(parameters):
    """Encode as bytes, because the HTTP client refuses a lone surrogate in a string."""
    return {
        name: str(value).encode(errors="surrogatepass")
        for name, value in parameters.items()
        if value is not None
    }


def build_url(route, request):
    path = route.path
    for name, value in encode_parameters(request.path).items():
        path = path.replace(f"{{{name}}}", quote(value, safe=""))
    return f"{path}?{urlencode(encode_parameters(request.query))}"


def may_have_changed_rows(route, response):
    # A refused sign-in commits its attempt count or rate limit.
    is_committed = response.is_success or route.path.startswith("/auth")
    return route.method != "GET" and is_committed


class Scenario:
    """A `caller` is "anonymous" or the name of one of `users`."""

    def __init__(self, client):
        self.client = client
        self.runtime = get_runtime(client)
        self.users = create_users(client)
        self.resources = create_resources(client, self.users)
        self.valid_requests = build_valid_requests(self.users, self.resources, receive_code(client))
        self.snapshot = DatabaseSnapshot(self.runtime.engine)

    def restore_rows(self):
        wait_for_background_tasks(self.client)
        self.snapshot.restore_changed_tables()

    def build_default_headers(self, route, caller, content):
        headers = {}
        if caller != "anonymous":
            headers |= getattr(self.users, caller).headers
        if route.name != "upload_media":
            headers["Content-Type"] = "application/json"
        if route.name == "receive_payment_webhook":
            now = self.runtime.integrations.clock.get_time()
            headers |= sign_body(self.runtime.settings, content, now)
        return headers

    def send_valid_request(self, route, caller):
        return self.send_request(route, caller, self.valid_requests[route.name])

    def send_request(self, route, caller, request, raw_body=None):
        """`raw_body` replaces the encoded body of `request`."""
        content = json.dumps(request.body)
        headers = self.build_default_headers(route, caller, content)
        headers |= encode_parameters(request.headers)
        if raw_body is not None:
            body = {"content": raw_body}
        elif route.name == "upload_media":
            body = {"files": {"file": ("photo.jpg", build_image())}}
        else:
            body = {"content": content}

        url = build_url(route, request)
        response = self.client.request(route.method, url, headers=headers, **body)
        if may_have_changed_rows(route, response):
            self.restore_rows()
        return response
