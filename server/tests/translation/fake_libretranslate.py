"""A local HTTP server that answers `POST /translate` in the format of LibreTranslate 1.11."""

import json
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.01


class TranslateHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        assert self.path == "/translate"
        request = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(request)
        if self.server.is_stalled:
            # Returns when the client closes the connection.
            self.rfile.read()
            return
        status, body = self.server.fixed_response or (200, self.build_translation(request))
        self.send_response(status)
        self.end_headers()
        self.wfile.write(body.encode())

    def build_translation(self, request):
        body = {"translatedText": f"{request['source']} to {request['target']}"}
        if request["source"] == "auto":
            body["detectedLanguage"] = self.server.detected_language
        return json.dumps(body)


class FakeLibreTranslate(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), TranslateHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/"
        self.requests = []
        self.detected_language = {"language": "en", "confidence": 0}
        self.fixed_response = None
        self.is_stalled = False


@contextmanager
def run_fake_libretranslate():
    with FakeLibreTranslate() as server:
        Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_SECONDS]).start()
        try:
            yield server
        finally:
            server.shutdown()
