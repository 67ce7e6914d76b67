"""Sends SMS through the `sendsms` interface of the operator's Kannel gateway."""

import httpx2

from app.integrations.protocols import IntegrationError

SEND_TIMEOUT_SECONDS = 10
# Without both parameters Kannel accepts Thai text and delivers question marks.
UNICODE_PARAMETERS = {"coding": "2", "charset": "UTF-8"}


class KannelSmsSender:
    def __init__(self, sendsms_url: str) -> None:
        """`sendsms_url` carries `username`, `password` and `from` in its query."""
        self._sendsms_url = httpx2.URL(sendsms_url).copy_merge_params(UNICODE_PARAMETERS)
        self._client = httpx2.AsyncClient(timeout=SEND_TIMEOUT_SECONDS)

    async def send(self, phone: str, text: str) -> None:
        # The URL holds the password and the text, so no error message may quote it.
        url = self._sendsms_url.copy_merge_params({"to": phone, "text": text})
        try:
            response = await self._client.get(url)
        except httpx2.HTTPError as error:
            raise IntegrationError(f"Kannel request failed: {type(error).__name__}") from error
        if not response.is_success:
            raise IntegrationError(f"Kannel answered status={response.status_code}")
