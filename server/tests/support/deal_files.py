"""Request bodies for the sections of a deal."""

from tests.support.workspaces import get_json

PDF_CONTENT = b"%PDF-1.7 statement"
OFFER_TERMS = {"amount": "50000", "factorRate": "1.35", "termDays": 110}


def build_month(month, **fields):
    defaults = {"deposits": "100000", "avgDailyBalance": "9000", "nsfCount": 0, "negativeDays": 0}
    return {"month": month, **defaults, **fields}


def build_position(**fields):
    defaults = {"payment": "385", "frequency": "daily", "estBalance": "21560"}
    return {"funderName": "Crestpoint Advance", **defaults, **fields}


def put_months(client, deal, *months):
    return get_json(client.put(f"/deals/{deal['id']}/analysis", json={"months": months}))


def put_positions(client, deal, *items):
    return get_json(client.put(f"/deals/{deal['id']}/positions", json={"items": items}))


def post_offer(client, deal, **fields):
    return client.post(f"/deals/{deal['id']}/offers", json={**OFFER_TERMS, **fields})


def create_offer(client, deal, **fields):
    return get_json(post_offer(client, deal, **fields), 201)


def post_document(
    client,
    deal,
    file_name="June.pdf",
    content=PDF_CONTENT,
    content_type="application/pdf",
    **fields,
):
    return client.post(
        f"/deals/{deal['id']}/documents",
        files={"file": (file_name, content, content_type)},
        data={"kind": "statement", **fields},
    )
