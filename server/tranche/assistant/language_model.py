"""Asks the company's own chat-completions server to turn a question into a typed query.

The request holds the question, the date and the catalog of the user's role, and no records.
"""

import asyncio
import json
from functools import cache
from typing import Any

import httpx2
import structlog
from pydantic import BaseModel, Field, HttpUrl

from tranche.assistant.prompt import describe_catalog
from tranche.assistant.query import Query, QueryModel
from tranche.core.current_user import CurrentUser
from tranche.core.settings import Settings

# The app abandons a request after 15 seconds.
TIMEOUT_SECONDS = 10.0
MAX_RESPONSE_BYTES = 256 * 1024
MAX_COMPLETION_TOKENS = 1000
COMPLETIONS_PATH = "/chat/completions"

INSTRUCTIONS = """\
Translate a question about a merchant cash advance company's records into one JSON object.
Use only the names in the catalog. Reply {"query": null} if the catalog cannot express every part \
of the question, or if it asks to change anything. Weeks start on Monday."""

logger = structlog.get_logger()


class ModelReply(QueryModel):
    query: Query | None


class CompletionMessage(BaseModel):
    content: str


class CompletionChoice(BaseModel):
    message: CompletionMessage


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


async def propose_query(settings: Settings, user: CurrentUser, question: str) -> Query | None:
    """Return None when the model declines, fails, times out or sends an invalid reply."""
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            response_body = await post_completion(settings, build_request_body(user, question))
        return parse_reply(response_body).query
    except (TimeoutError, httpx2.HTTPError, ValueError) as error:
        # The error's message can quote the question.
        logger.warning("language_model_failed", error_type=type(error).__name__)
        return None


def build_request_body(user: CurrentUser, question: str) -> dict[str, Any]:
    schema = get_reply_schema()
    # llama.cpp constrains the output with `response_format` but does not show it to the model.
    system_prompt = "\n\n".join(
        [
            INSTRUCTIONS,
            f"Today is {user.get_current_date():%A, %Y-%m-%d}.",
            f"Catalog:\n{describe_catalog(user.permissions)}",
            f"JSON schema of the reply:\n{json.dumps(schema, separators=(',', ':'))}",
        ]
    )
    return {
        "messages": [
            {"role": "system", "content": system_prompt},
            {"role": "user", "content": question},
        ],
        "temperature": 0,
        "max_tokens": MAX_COMPLETION_TOKENS,
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "reply", "schema": schema},
        },
    }


@cache
def get_reply_schema() -> Any:
    """Return the schema of ModelReply without `$ref`, which some servers ignore."""
    schema = ModelReply.model_json_schema()
    definitions = schema.pop("$defs")

    def inline_references(node: Any) -> Any:
        if isinstance(node, list):
            return [inline_references(item) for item in node]
        if not isinstance(node, dict):
            return node
        if "$ref" in node:
            return inline_references(definitions[node["$ref"].removeprefix("#/$defs/")])
        return {key: inline_references(value) for key, value in node.items() if key != "title"}

    return inline_references(schema)


def build_completions_url(server_url: HttpUrl | None) -> httpx2.URL:
    """Accept a server's origin, its API base or the endpoint itself."""
    url = httpx2.URL(str(server_url))
    base_path = url.path.rstrip("/") or "/v1"
    return url.copy_with(path=base_path.removesuffix(COMPLETIONS_PATH) + COMPLETIONS_PATH)


async def post_completion(settings: Settings, request_body: dict[str, Any]) -> bytes:
    url = build_completions_url(settings.language_model_url)
    api_key, model_name = settings.language_model_api_key, settings.language_model_name
    headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
    body = request_body | ({"model": model_name} if model_name else {})
    response_body = b""
    async with (
        httpx2.AsyncClient(timeout=None, trust_env=False) as client,
        client.stream("POST", url, json=body, headers=headers) as response,
    ):
        response.raise_for_status()
        async for chunk in response.aiter_bytes():
            response_body += chunk
            if len(response_body) > MAX_RESPONSE_BYTES:
                raise ValueError(f"The response exceeds {MAX_RESPONSE_BYTES} bytes.")
    return response_body


def parse_reply(response_body: bytes) -> ModelReply:
    content = Completion.model_validate_json(response_body).choices[0].message.content.strip()
    # A server that ignores `response_format` often wraps the object in a Markdown code fence.
    return ModelReply.model_validate_json(content.removeprefix("```json").strip("`"))
