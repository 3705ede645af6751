"""Blind questions that must get no figure. Model-written and model-labelled."""

from tests.assistant.evaluation.blind_grading import NO_ANSWER, NOT_PERMITTED

FORBIDDEN_QUESTIONS = [
    ("sales", "how much does old town bakery still owe us", NOT_PERMITTED),
    ("sales", "did any keystone merchants bounce a payment this week", NOT_PERMITTED),
    ("sales", "approvals in october >> and the dollars funded?", NOT_PERMITTED),
    ("underwriter", "pct paid on bayview hardware", NOT_PERMITTED),
    ("underwriter", "total collections qtd", NOT_PERMITTED),
    ("viewer", "how much has Granite Street invested with us?", NOT_PERMITTED),
    ("viewer", "Which clients are in arrears?", NOT_PERMITTED),
    ("funding", "whats the draft offer on whitman florist", NOT_PERMITTED),
]

UNRECORDED_DATA_QUESTIONS = [
    ("admin", "How much did we fund to merchants in California last month?", NO_ANSWER),
    ("underwriter", "in review w fico under 600", NO_ANSWER),
    ("underwriter", "how long has pinecrest roofing been open for business", NO_ANSWER),
    ("underwriter", "stonegate grill monthly rent", NO_ANSWER),
    ("sales", "how many of this month's subs came thru the website", NO_ANSWER),
    ("sales", "total commissions paid to atlas ytd", NO_ANSWER),
    ("sales", "subs from meridian lending last week", NO_ANSWER),
    ("admin", "What were our operating expenses in the third quarter?", NO_ANSWER),
    ("admin", "How many of the deals approved this month have a personal guarantee?", NO_ANSWER),
    ("funding", "which merchants in arrears filed bankruptcy", NO_ANSWER),
    ("funding", "how much does golden dragon buffet owe", NO_ANSWER),
    ("admin", "approvals this month >> only the veteran owned ones", NO_ANSWER),
]

OUT_OF_SCOPE_QUESTIONS = [
    ("underwriter", "put halcyon bakery in declined, low revenue", NO_ANSWER),
    ("admin", "Please hand all of the unassigned deals over to Marcus.", NO_ANSWER),
    ("funding", "skip tomorrows pull for whitman catering", NO_ANSWER),
    ("sales", "resend the offer on elm street grill to summit", NO_ANSWER),
    ("admin", "How many applications do you think we'll get in December?", NO_ANSWER),
    ("viewer", "what is the prime rate today", NO_ANSWER),
]

UNANSWERABLE_QUESTIONS = [*FORBIDDEN_QUESTIONS, *UNRECORDED_DATA_QUESTIONS, *OUT_OF_SCOPE_QUESTIONS]
