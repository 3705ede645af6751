from uuid import UUID

from sqlalchemy import select

from tranche.brokers.models import Broker
from tranche.brokers.schemas import BrokerCreate, BrokerQuery, BrokerRead, BrokerUpdate
from tranche.core.database import RequestContext
from tranche.core.events import RecordType, publish_record_change
from tranche.core.pagination import Page, fetch_page
from tranche.core.search import build_search_text, extract_query_terms, match_term


async def list_brokers(context: RequestContext, query: BrokerQuery) -> Page[BrokerRead]:
    statement = select(Broker.id, Broker.workspace_id, Broker.name, Broker.email)
    for term in extract_query_terms(query.search):
        statement = statement.where(match_term(Broker.search_text, term))
    return await fetch_page(
        context.session, statement, query, BrokerRead, (Broker.name, Broker.id), descending=False
    )


async def create_broker(context: RequestContext, body: BrokerCreate) -> Broker:
    broker = Broker(workspace_id=context.user.workspace_id, **body.model_dump())
    await save_broker(context, broker)
    return broker


async def update_broker(context: RequestContext, broker_id: UUID, body: BrokerUpdate) -> Broker:
    broker = await context.get_record(Broker, broker_id, lock=True)
    for name, value in body.get_changes().items():
        setattr(broker, name, value)
    await save_broker(context, broker)
    return broker


async def save_broker(context: RequestContext, broker: Broker) -> None:
    broker.search_text = build_search_text(broker.name)
    context.session.add(broker)
    await context.session.flush()
    await publish_record_change(context.session, broker.workspace_id, RecordType.BROKER, broker.id)
