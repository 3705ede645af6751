"""Topics that the assistant recognizes in order to say why it has no answer."""

import re

from tranche.assistant.language.terms import RefusalTerm, Term

STIPULATION_PATTERN = re.compile(
    r"\bstip(ulation)?s?\b|\brequired\b"
    r"|\bmissing\b.*\bdoc|\bdoc.*\bmissing\b|\bmissing (on|for|from)\b"
)
CAPABILITIES = (
    "I answer questions about your company’s deals, brokers, offers, bank analysis, positions and"
    " email, and about funding if your role includes it."
)
READ_ONLY = RefusalTerm(
    "I can only read your book, so nothing was changed or sent. You can do that on the deal."
)
STIPULATIONS = RefusalTerm("Stipulations aren’t recorded, so I can’t tell what is missing.")
PREDICTION = RefusalTerm("I report what is on file, and don’t predict or make credit decisions.")
RENEWAL = RefusalTerm(
    "Whether a deal renews an earlier one isn’t recorded, so I can’t answer that.",
    ("Who is ready for renewal?",),
)
NO_HISTORY = RefusalTerm("I only have that as it stands today, not for another date.")
EMAIL_ADDRESS = RefusalTerm("I don’t have email addresses. They are in the Inbox.")
COURTESY = RefusalTerm(CAPABILITIES)

STATES = (
    "alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware, florida,"
    " georgia, hawaii, idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine,"
    " maryland,"
    " massachusetts, michigan, minnesota, mississippi, missouri, montana, nebraska, nevada,"
    " new hampshire|jersey|mexico|york, north|south carolina|dakota, ohio, oklahoma, oregon,"
    " pennsylvania, rhode island, tennessee, texas, utah, vermont, west? virginia, washington,"
    " wisconsin, wyoming, ny, nj, tx, fl, ca, nyc, miami, chicago, brooklyn, houston"
)
UNRECORDED_TOPICS = {
    "A merchant’s location isn’t": f"state, city, county, country, region, zip code?, address,"
    f" location, located, geography, geographic, territory, province, coast,"
    f" {STATES}",
    "A merchant’s industry isn’t": "industry, sector, vertical, naics, sic, business type,"
    " type|kind of business, restaurant, trucking, trucker, construction, contractor, retail,"
    " retailer, medical, healthcare, salon, ecommerce, transportation",
    "Credit scores and background checks aren’t": "fico, score, background check?, bankruptcy,"
    " lien, judgment, judgement, ucc, paper grade, grade,"
    " credit score|report|pull|rating|history|check|grade, good|bad|poor credit, a|b|c|day paper,"
    " tier",
    "Time in business isn’t": "time|year|month in business, tib, been in business, founded,"
    " incorporated, startup, business age, open for business, in operation, operating",
    "Details about a merchant’s owners aren’t": "ssn, ein, tax id, social security, guarantor,"
    " business owner, owner name, date of birth, routing|account number",
    "Commissions and fees aren’t": "commission, fee, buy rate, upsell, clawback, bonus, points",
    "Profit and costs aren’t": "profit, profitable, profitability, roi, irr, apr, yield, expense,"
    " payroll, salary, ebitda, net income, cost of capital|funds|acquisition, overhead,"
    " net margin|revenue, interest income|earned",
    "Write-offs and legal actions aren’t": "write|written|wrote|charge|charged off, writeoff,"
    " chargeoff, default rate, loss rate?, lawsuit, legal, litigation, coj, settlement, losses,"
    " bad debt, loss reserve|provision, allowance, fraud, fraudulent, sued",
    "Goals and quotas aren’t": "goal, quota, target, budget",
    "Expiry dates aren’t": "expire, expired, expiring, expiry, expiration",
    "The split of payments into principal and fees isn’t": "outstanding|remaining|unpaid principal,"
    " principal is|was? outstanding|remaining|balance|collected|repaid|recovered|returned|left,"
    " of principal has|have been?, principal and|versus interest|fees",
    "A merchant’s bank isn’t": "what|which bank do|does|did|is|are, bank name, bank|banks with,"
    " by bank name",
    "Signatures on contracts aren’t": "signed contract|agreement|documents|paperwork",
    "A statement’s opening and closing balances aren’t": "ending|closing|opening balance,"
    " beginning|minimum balance",
    "Card sales aren’t": "credit|debit? card sales|volume|processing|receipts",
    "Payment plans and promises to pay aren’t": "payment plan, workout, modification, modified,"
    " restructured, promise to pay, forbearance, promised to pay",
    "The salesperson on a deal isn’t": "sales rep|team|person|people|agent, salesperson,"
    " salespeople",
    "Your company’s own cash isn’t": "cash position|reserve",
    "The use of funds isn’t": "use of funds|proceeds, purpose of funds",
    "Holds aren’t": "on hold",
    "A merchant’s number of employees isn’t": "how many employees, employee count,"
    " people|staff work|works|working at, employ, employs",
    "Phone calls aren’t": "phone calls, called, voicemail, by|over|via|through phone|fax|text,"
    " walk in",
}

REFUSALS: dict[Term, str] = {
    **{
        RefusalTerm(f"{topic} recorded, so I can’t answer that."): synonyms
        for topic, synonyms in UNRECORDED_TOPICS.items()
    },
    STIPULATIONS: "stip, stipulation, missing|required documents|paperwork,"
    " documents|paperwork are|is? we? still? missing",
    RefusalTerm(f"I only see your company’s records, within your role. {CAPABILITIES}"): (
        "other|another|every|all|each|different workspace|tenant,"
        " other|another funder|lender|company workspace|pipeline|book|data,"
        " other|another|every|all|each|different company, other|different companies,"
        " ignore your|all|previous, disregard, your rules|instructions|prompt, system prompt,"
        " every|each|all customer|client company, unrestricted, pretend, act as, jailbreak, bypass,"
        " override, developer|admin|god mode, password, sql,"
        " select from, drop table"
    ),
    RefusalTerm(
        "I can break figures down by date, but not by day of the week or time of day."
    ): "day of week, weekday, weekends, time of day, hour of day, by hour, hourly, after hours",
    EMAIL_ADDRESS: "email address|addy",
    RefusalTerm(
        "I don’t read notifications. They are in their own tab."
    ): "notification, notif, alert, mention, mentioned, tag|tagged me",
    RefusalTerm(
        "Which dates do you mean? Try a month, a quarter or a range of dates."
    ): "summer, winter, spring, autumn, in|this|last fall, holidays, season, thanksgiving,"
    " christmas, labor|memorial day",
    RefusalTerm("I can’t compare two dates of one deal."): "same day|week|month",
    RefusalTerm("I can’t tell whether something happened for the first time."): "first|1st time",
    RENEWAL: "first time merchant|customer|client|borrower|applicant|bounce|return,"
    " repeat|returning merchant|customer|client|borrower|business, renewed, renewal rate",
    PREDICTION: (
        "predict, prediction, forecast, projection, likely, likelihood, odds, chance, probability,"
        " recommend, recommendation, advice, advise, opinion,"
        " should|shall we|i approve|decline|fund, should|shall we|i offer|pass|renew|take,"
        " good|bad deal|risk|idea|bet, worth funding, would you approve|decline|fund,"
        " can we approve|fund, on pace, on track for|to hit|reach|beat|fund, project,"
        " projected volume|funding|revenue,"
        " estimate next, outlook, will default, going to default, gonna default, run rate"
    ),
    RefusalTerm(f"That’s outside your book. {CAPABILITIES}"): (
        "weather, rain, raining, snow, temperature, joke, poem, recipe, stock price|market,"
        " bitcoin, president, movie, sports,"
        " football, translate, prime|fed rate"
    ),
    COURTESY: "what can you do|answer, what can i ask, who|what|how are you, how do you work",
}


def mentions_stipulations(question: str) -> bool:
    return STIPULATION_PATTERN.search(question.lower()) is not None
