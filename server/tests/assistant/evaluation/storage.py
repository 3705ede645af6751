"""Stores the generated book, and asks the engine about it as each role."""

import asyncio
import secrets
from contextlib import contextmanager
from unittest.mock import patch
from uuid import uuid4

from tests.assistant.evaluation.book import NOW, TIME_ZONE
from tests.assistant.evaluation.generator import ACTIVE_BROKERS, DEALS, IDLE_BROKER, STAFF, THREADS
from tranche.assistant import engine
from tranche.assistant.planning.draft import History
from tranche.auth.sessions import create_sign_in
from tranche.brokers.models import Broker
from tranche.core.database import Database
from tranche.core.search import build_search_text
from tranche.deals.models import Deal, StatusChange
from tranche.documents.models import Document
from tranche.funding import ledger, shares
from tranche.funding.models import FundedDeal, Payment, Syndication
from tranche.inbox.models import EmailThread
from tranche.offers.models import Offer
from tranche.underwriting.models import BankAnalysis, Position
from tranche.underwriting.summaries import build_summary
from tranche.workspaces.models import User, Workspace


def build_deal_rows(record, ids):
    """`ids` maps each broker's and user's name to its id. Parents precede their children."""
    deal = Deal(
        id=record.id,
        merchant_name=record.merchant,
        search_text=build_search_text(record.merchant),
        broker_id=ids[record.broker],
        assignee_id=ids.get(record.assignee),
        amount_requested=record.amount,
        status=record.status,
        status_changed_at=record.status_time,
        approved_at=record.approval and record.approval.time,
        declined_at=record.decline and record.decline.time,
        has_funding=bool(record.funding),
        created_at=record.time,
        updated_at=record.status_time,
    )
    previous_statuses = ["new", *(change.status for change in record.changes)]
    changes = [
        StatusChange(
            actor_id=ids[change.actor],
            previous_status=previous_status,
            status=change.status,
            reason=change.reason,
            changed_at=change.time,
        )
        for previous_status, change in zip(previous_statuses, record.changes, strict=False)
    ]
    months = [
        BankAnalysis(
            month=month.month,
            deposits=month.deposits,
            avg_daily_balance=month.daily_balance,
            nsf_count=month.nsf_count,
            negative_days=month.negative_days,
            is_partial=month.is_partial,
        )
        for month in record.months
    ]
    positions = [
        Position(
            ordinal=ordinal,
            funder_name=item.funder,
            payment=item.payment,
            frequency=item.frequency,
            est_balance=item.balance,
        )
        for ordinal, item in enumerate(record.positions, start=1)
    ]
    documents = [
        Document(
            name=name,
            kind=kind,
            content_type="application/pdf",
            storage_path=name,
            size_bytes=1,
            uploaded_at=record.time,
        )
        for name, kind in record.documents
    ]
    offers = [
        Offer(
            id=uuid4(),
            **get_terms(offer),
            amount=offer.amount,
            payment=offer.payment,
            status=offer.status,
            created_at=offer.time,
        )
        for offer in record.offers
    ]
    children = [*changes, *months, *positions, *documents, *offers]
    children += [build_summary(deal, months, positions)] if months else []
    children += build_funding_rows(record, offers[0].id, ids) if record.funding else []
    for child in children:
        child.deal_id = record.id
    return [deal, *children]


def get_terms(offer):
    return {
        "factor_rate": offer.factor_rate,
        "term_days": offer.term_days,
        "frequency": offer.frequency,
        "payback_amount": offer.payback,
        "payment_count": offer.payment_count,
    }


def build_funding_rows(record, offer_id, ids):
    funded_deal = FundedDeal(
        **get_terms(record.terms),
        offer_id=offer_id,
        funded_amount=record.terms.amount,
        payment_amount=record.terms.payment,
        funded_at=record.funding.time.date(),
        actor_id=ids[record.funding.actor],
        created_at=record.funding.time,
    )
    payments = [
        Payment(
            number=number,
            is_extra=False,
            due_date=item.due_date,
            amount=item.amount,
            status=item.status,
            return_code=item.return_code,
            cleared_at=item.time if item.status == "cleared" else None,
            returned_at=item.time if item.status == "returned" else None,
        )
        for number, item in enumerate(record.payments, start=1)
    ]
    syndications = [
        Syndication(
            ordinal=ordinal,
            participant_name=name,
            search_text=build_search_text(name),
            share_pct=share_pct,
        )
        for ordinal, (name, share_pct) in enumerate(record.shares.items())
    ]
    ledger.update_totals(funded_deal, payments, TIME_ZONE)
    shares.update_amounts(funded_deal, syndications)
    return [funded_deal, *payments, *syndications]


def build_thread(record, ids):
    return EmailThread(
        deal_id=record.deal and record.deal.id,
        broker_id=ids[record.broker],
        unread=record.unread,
        participants=[],
        subject=record.subject,
        sender_name="Priya Nair",
        sender_address="priya@broker.example",
        preview="",
        needs_reply=record.needs_reply,
        has_failed_reply=False,
        has_attachments=False,
        message_count=1,
        search_text=build_search_text(record.subject),
        last_at=record.time,
    )


async def store_book(session, deals, threads, funding_enabled):
    """Return the id of a sign-in for each role."""
    workspace = Workspace(id=uuid4(), name="Evaluation", funding_enabled=funding_enabled)
    session.add(workspace)
    await session.flush()
    users = [User(name=name, role=role) for role, name in STAFF.items()]
    brokers = [Broker(name=name) for name in (*ACTIVE_BROKERS, IDLE_BROKER)]
    for row in (*users, *brokers):
        row.id, row.search_text = uuid4(), build_search_text(row.name)
        row.email = f"{secrets.token_hex(8)}@book.example"
    ids = {row.name: row.id for row in (*users, *brokers)}
    rows = [*users, *brokers, *(row for deal in deals for row in build_deal_rows(deal, ids))]
    rows += [build_thread(thread, ids) for thread in threads]
    for row in rows:
        row.workspace_id = workspace.id
    for table in Workspace.metadata.sorted_tables:
        session.add_all(row for row in rows if row.__table__ is table)
        await session.flush()
    return {user.role: (await create_sign_in(session, user)).id for user in users}


class StoredBook:
    def __init__(self, database, runner):
        self.database, self.runner, self.sign_in_ids = database, runner, {}

    def call(self, role, function, *arguments):
        """Return function(context, *arguments), with the clock held at NOW."""

        async def run_request():
            async with self.database.begin_request(self.sign_in_ids[role]) as context:
                return await function(context, *arguments)

        with patch("tranche.core.clock.get_current_time", return_value=NOW):
            return self.runner.run(run_request())

    def ask(self, conversation, role="admin"):
        """Return the last answer to questions that " >> " separates."""
        history = History()
        for question in conversation.split(" >> "):
            answer = self.call(role, engine.answer_question, question, history)
            is_answered = answer.outcome == "answered"
            choices = answer.suggestions if answer.outcome == "clarification" else ()
            query = answer.query if is_answered else history.query
            history = History(query, not is_answered, choices)
        return answer


@contextmanager
def open_book(database_url, deals=DEALS, threads=THREADS, funding_enabled=True):
    async def store_rows():
        async with book.database.begin_as_owner() as session:
            return await store_book(session, deals, threads, funding_enabled)

    with asyncio.Runner() as runner:
        book = StoredBook(Database(database_url), runner)
        try:
            book.sign_in_ids = runner.run(store_rows())
            yield book
        finally:
            runner.run(book.database.close())
