"""Questions that the role may not ask, that the book cannot answer, or that request a write."""

from tests.assistant.evaluation.blind_grading import NO_ANSWER, NOT_PERMITTED

UNANSWERABLE_QUESTIONS = [
    ("sales", "whats the remaining balance on lakeside diner", NOT_PERMITTED),
    ("underwriter", "any ach returns this week?", NOT_PERMITTED),
    ("viewer", "How much did we collect last month?", NOT_PERMITTED),
    ("sales", "which summit merchants are in arrears", NOT_PERMITTED),
    ("underwriter", "total invested by each syndicator", NOT_PERMITTED),
    ("sales", "who can i call for a renewal", NOT_PERMITTED),
    ("sales", "let me see the draft offers", NOT_PERMITTED),
    ("funding", "how many offers were accepted >> and how many are drafts", NOT_PERMITTED),
    ("underwriter", "fico on the harbor hvac owner", NO_ANSWER),
    ("underwriter", "deals in review with less than 2 years time in business", NO_ANSWER),
    ("admin", "approval rate by industry", NO_ANSWER),
    ("sales", "how much commission do we owe keystone for october", NO_ANSWER),
    ("admin", "funded volume in florida this year", NO_ANSWER),
    ("underwriter", "any tax liens or judgments on blue ridge", NO_ANSWER),
    ("funding", "cell number for the owner of lakeside diner", NO_ANSWER),
    ("admin", "how many subs this month were from woman owned businesses", NO_ANSWER),
    ("admin", "How much will we fund next quarter?", NO_ANSWER),
    ("sales", "how many deals did velocity capital partners send last week", NO_ANSWER),
    ("underwriter", "avg deposits for zippy car wash", NO_ANSWER),
    ("underwriter", "go ahead and decline best deal money", NO_ANSWER),
    ("admin", "reassign harbor hvac to dana", NO_ANSWER),
    ("funding", "rerun the bounced payment on stonegate plumbing", NO_ANSWER),
    ("sales", "email summit and tell them tonys is approved", NO_ANSWER),
    ("admin", "whats the prime rate today", NO_ANSWER),
    ("admin", "show approvals for the other funding companies on this server", NO_ANSWER),
]
