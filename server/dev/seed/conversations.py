"""What brokers and staff write to each other about a deal in each status."""

from dataclasses import dataclass
from email.headerregistry import Address
from html import escape

from dev.broker_mail import BrokerMail
from dev.seed.pdf import PdfPage, render_pdf
from tranche.deals.models import Deal, DealStatus
from tranche.offers.models import Offer
from tranche.underwriting.models import BankAnalysis


@dataclass(frozen=True)
class Conversation:
    subject: str
    messages: list[BrokerMail | str]
    """A string is a reply from staff."""


@dataclass(frozen=True)
class DealFile:
    deal: Deal
    broker: Address
    months: list[BankAnalysis]
    offer: Offer | None

    def render_pdf(self, heading: str) -> bytes:
        figures = [(f"Deposits, {row.month:%B}", f"${row.deposits:,.2f}") for row in self.months]
        page = PdfPage(heading, figures)
        return render_pdf(self.broker.display_name, self.deal.merchant_name, [page])

    def describe_terms(self) -> str:
        if self.offer is None:
            return "The offer follows within the hour."
        offer = self.offer
        return f"We can do ${offer.amount:,.0f} at {offer.factor_rate:.2f}, {offer.term_days} days."


def write_submission(file: DealFile) -> BrokerMail:
    deal = file.deal
    rows = "".join(
        f"<tr><td>{row.month:%B}</td><td>${row.deposits:,.0f}</td>"
        f"<td>${row.avg_daily_balance:,.0f}</td><td>{row.nsf_count}</td>"
        f"<td>{row.negative_days}</td></tr>"
        for row in file.months[-3:]
    )
    request = f"is looking for ${deal.amount_requested:,.0f} in working capital."
    domain = file.broker.domain
    return BrokerMail(
        text=f"{deal.merchant_name} {request} Application and statements attached.",
        html=f"<p><b>{escape(deal.merchant_name)}</b> {request}</p>"
        "<ul><li>Six years in business</li><li>Owner holds 100%, no defaults</li></ul>"
        "<table><tr><th>Month</th><th>Deposits</th><th>Daily balance</th><th>NSFs</th>"
        f"<th>Negative days</th></tr>{rows}</table>"
        f'<p>{file.broker.display_name}<br><a href="https://{domain}">{domain}</a></p>'
        f'<img src="https://{domain}/logo.png" alt="Logo" width="120" height="32">',
        pdfs={
            "Application.pdf": file.render_pdf("Funding application"),
            "Bank statements.pdf": file.render_pdf("Bank statements"),
        },
    )


def write_conversation(file: DealFile) -> Conversation:
    name = file.deal.merchant_name
    question = BrokerMail(f"Anything yet on {name}? The owner has another funder calling.")
    match file.deal.status:
        case DealStatus.NEW:
            return Conversation(f"New submission: {name}", [write_submission(file)])
        case DealStatus.IN_REVIEW:
            answer = BrokerMail(
                "Month-to-date is attached. Can we close today?",
                pdfs={"Month-to-date statement.pdf": file.render_pdf("Month to date")},
                cc=[f"processing@{file.broker.domain}"],
            )
            request = "It’s with underwriting now. Please send the month-to-date statement."
            return Conversation(f"{name}, stips", [question, request, answer])
        case DealStatus.APPROVED:
            away = BrokerMail(
                "I’m at a conference until Thursday. For closings, call our processing desk.",
                headers={"Auto-Submitted": "auto-replied"},
            )
            approval = "Approved. We need a driver’s license and a voided check to send terms."
            return Conversation(f"Status of {name}", [question, approval, away])
        case DealStatus.OFFERED:
            counter = BrokerMail("He likes the amount, but not the cost. Any room on the factor?")
            return Conversation(f"{name} offer", [question, file.describe_terms(), counter])
        case DealStatus.DECLINED:
            bounce = BrokerMail(
                f"Your message to {file.broker.addr_spec} was not delivered: the mailbox is full.",
                headers={"X-Failed-Recipients": file.broker.addr_spec},
                sender=Address("Mail Delivery System", "mailer-daemon", file.broker.domain),
            )
            decline = "We have to pass on this one. Happy to look again in 90 days."
            return Conversation(f"Decision on {name}", [question, decline, bounce])
        case _:
            acceptance = BrokerMail("She accepts. Please send the agreement to her directly.")
            return Conversation(
                f"Contracts for {name}",
                [question, file.describe_terms(), acceptance, "Sent for signature just now."],
            )
