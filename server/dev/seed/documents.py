"""Statements, applications and contracts whose figures agree with the deal's other sections."""

from datetime import datetime, timedelta
from decimal import Decimal
from random import Random

from dev.seed.accounts import SeedWorkspace
from dev.seed.pdf import PdfPage, render_pdf
from tranche.core.money import round_to_cent
from tranche.core.storage import store_file
from tranche.deals.models import Deal
from tranche.documents.models import Document, DocumentKind
from tranche.documents.service import generate_storage_path
from tranche.offers.models import Offer, OfferStatus
from tranche.underwriting.models import BankAnalysis, Position

BANK_NAME = "First Meridian Bank"
DEPOSIT_DESCRIPTIONS = ("Card settlement", "Card settlement", "Branch deposit", "ACH credit")
DEPOSIT_COUNT = 14


def format_dollars(amount: Decimal) -> str:
    return f"${amount:,.2f}"


def build_summary_page(month: BankAnalysis, positions: list[Position]) -> PdfPage:
    return PdfPage(
        f"{month.month:%B %Y}" + (", month to date" if month.is_partial else ""),
        [
            ("Total deposits", format_dollars(month.deposits)),
            ("Average daily balance", format_dollars(month.avg_daily_balance)),
            ("Returned items (NSF)", str(month.nsf_count)),
            ("Days with a negative balance", str(month.negative_days)),
            *(
                (f"ACH debit, {item.frequency}: {item.funder_name}", format_dollars(item.payment))
                for item in positions
            ),
        ],
    )


def split_deposits(random: Random, total: Decimal, count: int) -> list[Decimal]:
    weights = [random.randint(5, 20) for _ in range(count)]
    amounts = [round_to_cent(total * weight / sum(weights)) for weight in weights[:-1]]
    return [*amounts, total - sum(amounts)]


def build_deposits_page(random: Random, deal: Deal, month: BankAnalysis) -> PdfPage:
    last_day = min(deal.created_at.day, 28) if month.is_partial else 28
    days = sorted(random.choices(range(1, last_day + 1), k=DEPOSIT_COUNT))
    amounts = split_deposits(random, month.deposits, DEPOSIT_COUNT)
    rows = [
        (f"{month.month:%m}/{day:02d}", random.choice(DEPOSIT_DESCRIPTIONS), format_dollars(amount))
        for day, amount in zip(days, amounts, strict=True)
    ]
    return PdfPage("Deposits and credits", [("Total", format_dollars(month.deposits))], rows)


def build_application_page(deal: Deal, positions: list[Position]) -> PdfPage:
    return PdfPage(
        "Funding application",
        [
            ("Business", deal.merchant_name),
            ("Phone", deal.merchant_phone or ""),
            ("Amount requested", format_dollars(deal.amount_requested)),
            *(
                (f"Owed to {item.funder_name}", format_dollars(item.est_balance))
                for item in positions
            ),
        ],
    )


def build_contract_page(offer: Offer) -> PdfPage:
    return PdfPage(
        "Purchase of future receivables",
        [
            ("Purchase price", format_dollars(offer.amount)),
            ("Factor rate", f"{offer.factor_rate:.2f}"),
            ("Purchased amount", format_dollars(offer.payback_amount)),
            (f"{offer.frequency.capitalize()} payment", format_dollars(offer.payment)),
            ("Number of payments", str(offer.payment_count)),
        ],
    )


async def store_documents(
    workspace: SeedWorkspace,
    deal: Deal,
    months: list[BankAnalysis],
    positions: list[Position],
    offers: list[Offer],
    is_open: bool,
) -> list[Document]:
    """An open deal gets its whole file. An older one gets one summary of its statements."""
    documents: list[Document] = []

    async def store_pdf(
        name: str, kind: DocumentKind, pages: list[PdfPage], uploaded_at: datetime
    ) -> None:
        issuer = BANK_NAME if kind == DocumentKind.STATEMENT else workspace.definition.name
        content = render_pdf(issuer, deal.merchant_name, pages)
        storage_path = generate_storage_path(deal.workspace_id)
        await store_file(workspace.resources.storage, storage_path, content)
        documents.append(
            Document(
                workspace_id=deal.workspace_id,
                deal_id=deal.id,
                name=f"{name}.pdf",
                kind=kind,
                content_type="application/pdf",
                storage_path=storage_path,
                size_bytes=len(content),
                uploaded_at=uploaded_at + timedelta(seconds=len(documents)),
            )
        )

    if is_open:
        pages = [build_application_page(deal, positions)]
        await store_pdf("Signed application", DocumentKind.APPLICATION, pages, deal.created_at)
        for month in months:
            pages = [
                build_summary_page(month, positions),
                build_deposits_page(workspace.random, deal, month),
            ]
            name = f"{month.month:%B %Y} {'month to date' if month.is_partial else 'statement'}"
            await store_pdf(name, DocumentKind.STATEMENT, pages, deal.created_at)
    else:
        pages = [build_summary_page(month, positions) for month in months]
        await store_pdf("Bank statements", DocumentKind.STATEMENT, pages, deal.created_at)

    for offer in offers:
        if offer.status == OfferStatus.ACCEPTED:
            pages = [build_contract_page(offer)]
            await store_pdf("Merchant agreement", DocumentKind.CONTRACT, pages, offer.created_at)
    return documents
