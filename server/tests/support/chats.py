"""Asks the assistant through the API."""

from tests.support.workspaces import get_json

UNREADABLE_QUESTION = "zorble the quuxes"


class Chat:
    """A new thread of `client`'s user."""

    def __init__(self, client):
        self.client = client
        self.id = client.create("/ai/threads")["id"]
        self.path = f"/ai/threads/{self.id}"

    def post(self, content, **fields):
        return self.client.post(f"{self.path}/messages", json={"content": content, **fields})

    def ask(self, content, **fields):
        return get_json(self.post(content, **fields), 201)

    def list_messages(self):
        return self.client.list_items(f"{self.path}/messages", limit=100)

    def list_roles(self):
        return [message["role"] for message in self.list_messages()]


def get_cells(answer):
    return [row["cells"] for row in answer["result"]["rows"]]
