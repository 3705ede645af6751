"""A scripted chat-completions server on loopback. No language model is behind it."""

import json
import threading
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class ModelServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.may_respond = threading.Event()
        self.reset()

    def reset(self):
        self.requests = []
        self.may_respond.set()
        self.set_query(None)

    def set_response(self, status_code, body):
        self.status_code, self.body = status_code, body

    def set_content(self, content):
        choice = {"index": 0, "message": {"role": "assistant", "content": content}}
        self.set_response(200, json.dumps({"object": "chat.completion", "choices": [choice]}))

    def set_query(self, query):
        self.set_content(json.dumps({"query": query}))


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        self.server.may_respond.wait()
        with suppress(ConnectionError):
            self.send_response(self.server.status_code)
            self.end_headers()
            self.wfile.write(self.server.body.encode())

    def log_message(self, *_):
        pass


@contextmanager
def run_model_server():
    with ModelServer() as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        try:
            yield server
        finally:
            server.may_respond.set()
            server.shutdown()
