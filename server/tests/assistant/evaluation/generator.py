"""Generates the evaluation's book from a fixed seed."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal
from itertools import product
from random import Random
from uuid import UUID

from tests.assistant.evaluation.book import (
    NOW,
    TIME_ZONE,
    TODAY,
    Change,
    Deal,
    Month,
    Offer,
    Payment,
    Position,
    Thread,
)
from tranche.funding.schedule import iterate_due_dates

STAFF = {
    "admin": "Dana Reyes",
    "underwriter": "Marcus Obi",
    "sales": "Jordan Blake",
    "funding": "Nina Castillo",
    "viewer": "Walter Finch",
}
UNDERWRITERS = ("Marcus Obi", "Dana Reyes")
SUMMIT, KEYSTONE, ATLAS, NORTHGATE, BLUEWATER = ACTIVE_BROKERS = (
    "Summit ISO",
    "Keystone Funding Group",
    "Atlas Brokers",
    "Northgate Partners",
    "Bluewater Business Finance",
)
IDLE_BROKER = "Redwood Merchant Services"
SYNDICATORS = ("Northgate Capital", "Granite Street Investors", "Oakmont Fund")
FUNDERS = ("Rapid Advance", "Forward Line", "Everest Capital")
DECLINE_REASONS = ("Too many NSFs", "Low revenue", "Too many positions")
PATH = ("in_review", "approved", "offered", "contracts_out", "funded")

# The merchant, its age in days, and how many steps of PATH it took. None is a decline.
NAMED_DEALS = (
    ("Tony's Pizza", 6, 3),
    ("Blue Ridge Trucking", 9, 1),
    ("Casa Verde Cantina", 12, None),
    ("Harbor HVAC", 5, 1),
    ("José's Taquería", 2, 0),
    ("Lakeside Diner", 70, 5),
    ("Tidewater Marine Supply", 100, 5),
    ("Best Deal Money", 4, 1),
)
PREFIXES = [
    "Alder Creek",
    "Bayview",
    "Beacon Hill",
    "Copperfield",
    "Driftwood",
    "Elm Street",
    "Fairmount",
    "Five Points",
    "Halcyon",
    "Magnolia",
    "Oak & Ember",
    "Old Town",
    "Pinecrest",
    "Stonegate",
    "Union Square",
    "Whitman",
]
TRADES = [
    "Auto Body",
    "Bakery",
    "Catering",
    "Day Spa",
    "Florist",
    "Grill",
    "Hardware",
    "Plumbing",
    "Roofing",
    "Towing",
]


def add_changes(deal, step_count, random):
    statuses = ("in_review", "declined") if step_count is None else PATH[:step_count]
    change_time = deal.time
    for status in statuses:
        change_time += timedelta(hours=random.randint(3, 40), minutes=random.randint(0, 59))
        if change_time < NOW:
            reason = random.choice(DECLINE_REASONS) if status == "declined" else None
            deal.changes.append(Change(status, change_time, random.choice(UNDERWRITERS), reason))


def add_statements(deal, random):
    last_index = deal.time.year * 12 + deal.time.month - 1
    level = random.randint(40, 220) * 1000
    for index in range(last_index - random.choice((3, 4, 6, 7)), last_index + 1):
        deal.months.append(
            Month(
                date(index // 12, index % 12 + 1, 1),
                Decimal(level + random.randint(-900_000, 900_000) // 100),
                Decimal(random.randint(100_000, 2_500_000)) / 100,
                random.choice((0, 0, 0, 0, 1, 2, 5)),
                random.choice((0, 0, 0, 1, 3, 7)),
                is_partial=index == last_index,
            )
        )


def add_positions(deal, count, random):
    for funder, frequency in list(zip(FUNDERS, ("daily", "weekly", "daily"), strict=True))[:count]:
        payment = Decimal(random.randint(150, 700) * (1 if frequency == "daily" else 4))
        deal.positions.append(Position(funder, payment, frequency, payment * random.randint(9, 60)))


def add_offers(deal, random):
    if not deal.approval:
        return
    statuses = {"approved": ["draft"], "offered": ["sent"]}.get(deal.status, ["accepted"])
    statuses += random.choice(([], [], ["rejected"], ["draft"]))
    for index, status in enumerate(statuses):
        deal.offers.append(
            Offer(
                deal,
                deal.amount * (2 if status == "draft" else 1) - random.randint(1, 400) * 10,
                Decimal(random.randint(120, 149)) / 100,
                random.choice((40, 60, 80, 100, 120)),
                random.choice(("daily", "daily", "weekly")),
                status,
                deal.approval.time + timedelta(seconds=index),
            )
        )


def add_payments(deal, random):
    terms = deal.terms
    due_dates = iterate_due_dates(deal.funding.time.date(), terms.frequency)
    amounts = [terms.payment] * (terms.payment_count - 1)
    for amount in [*amounts, terms.payback - sum(amounts)]:
        due_date = next(due_dates)
        status = "scheduled" if due_date > TODAY else "pending" if due_date == TODAY else "cleared"
        cleared_at = (
            datetime.combine(due_date, time(21), TIME_ZONE) if status == "cleared" else None
        )
        deal.payments.append(Payment(deal, due_date, amount, status, cleared_at))
    cleared = deal.list_payments("cleared")
    returned = random.choice(([], [], [], cleared[-1:], cleared[-3:], cleared[-4:], cleared[1:2]))
    code = random.choice(("R01", "R01", "R09", "R08", "R02"))
    for payment in cleared[-3:] if deal.merchant == "Lakeside Diner" else returned:
        payment.status, payment.return_code = "returned", code
        payment.time += timedelta(hours=12)
    for name in random.sample(SYNDICATORS, random.choice((0, 1, 2))):
        deal.shares[name] = Decimal(random.choice((10, 20, 25)))


def generate_deal(merchant, age_days, step_count, random):
    # The microseconds keep two deals from arriving at the same time.
    deal = Deal(
        UUID(int=random.getrandbits(128)),
        merchant,
        random.choices(ACTIVE_BROKERS, (6, 4, 3, 2, 1))[0],
        random.choice((*UNDERWRITERS, "Marcus Obi", None)),
        Decimal(random.randint(60, 600) * 250),
        NOW - timedelta(days=age_days, minutes=random.randint(1, 1400), microseconds=len(merchant)),
    )
    add_changes(deal, step_count, random)
    if deal.changes:
        add_statements(deal, random)
        position_count = 2 if merchant == "Tony's Pizza" else random.choice((0, 0, 0, 1, 1, 2, 3))
        add_positions(deal, position_count, random)
        deal.documents += [("Application.pdf", "application"), ("Statement.pdf", "statement")]
    add_offers(deal, random)
    if deal.funding:
        add_payments(deal, random)
    return deal


def generate_book():
    random = Random(8)
    deals = [generate_deal(*definition, random) for definition in NAMED_DEALS]
    for prefix, trade in product(PREFIXES, TRADES):
        age_days = random.randint(0, random.choice((5, 25, 60, 150, 420)))
        step_count = random.choice((None, None, None, 0, 1, 2, 3, 4, 5, 5, 5))
        deals.append(generate_deal(f"{prefix} {trade}", age_days, step_count, random))
    threads = [
        Thread(
            deal if index % 4 else None,
            deal.broker,
            f"Re: {deal.merchant}",
            needs_reply=index % 3 == 0,
            unread=index % 5 == 0,
            time=NOW - timedelta(hours=7 * index + 1),
        )
        for index, deal in enumerate(deals[:20])
    ]
    return deals, threads


DEALS, THREADS = generate_book()
OFFERS = [offer for deal in DEALS for offer in deal.offers]
FUNDED = [deal for deal in DEALS if deal.funding]
PAYMENTS = [payment for deal in FUNDED for payment in deal.payments]
TONYS, BLUE_RIDGE, CASA_VERDE, HARBOR, JOSES, LAKESIDE, TIDEWATER, BEST_DEAL = DEALS[:8]
